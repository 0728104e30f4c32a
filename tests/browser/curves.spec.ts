import { expect, type Page, test } from '@playwright/test';

import { waitForStableLayout } from '../screenStates/screenState';
import { openPreview } from '../support/preview';

const STEP_COUNT = 12;

test.use({ hasTouch: true, isMobile: true });

/** Moves one finger from the top centre of the chart, and returns how far the screen scrolled. */
async function dragOnLossChart(page: Page, distanceX: number, distanceY: number) {
  await openPreview(page, '/batches/coppa?tab=curves&scenario=sample&plan=pro');
  const chart = page.getByRole('img', { name: /^Weight loss chart/ });
  await chart.waitFor();
  await waitForStableLayout(page);
  const startBox = await chart.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const x = startBox.x + startBox.width / 2 + (distanceX * step) / STEP_COUNT;
    const y = startBox.y + 40 + (distanceY * step) / STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForStableLayout(page);
  return { scrollDistance: startBox.y - (await chart.boundingBox()).y };
}

test('a vertical drag on a chart scrolls the screen', async ({ page }) => {
  const { scrollDistance } = await dragOnLossChart(page, 0, -200);
  expect(scrollDistance).toBeGreaterThan(100);
});

test('a horizontal drag on a chart selects a point without scrolling', async ({ page }) => {
  const { scrollDistance } = await dragOnLossChart(page, -130, 0);
  await expect(page.getByText('7.5%', { exact: true })).toBeVisible();
  expect(scrollDistance).toBe(0);
});
