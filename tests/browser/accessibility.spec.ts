import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { SCREEN_STATES } from '../screenStates';
import { openScreenState, waitForStableLayout } from '../screenStates/screenState';
import { clickButton, fillField, openPreview } from '../support/preview';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea', 'select')
  .join();

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`);
}

/** Lists each control that a screen reader can reach and that is smaller than MIN_TARGET_SIZE. */
function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has 44 pt targets and no serious axe finding`, async ({ page }) => {
    await openScreenState(page, state);
    expect.soft(await listSmallTargets(page)).toEqual([]);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}

test('a sheet hides the screen behind it from screen readers', async ({ page }) => {
  await openPreview(page, '/batches/coppa?scenario=sample');
  await clickButton(page, 'Add reading');

  await expect(page.getByRole('dialog', { name: 'Add reading' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('heading')).toHaveText(['Add reading']);
});

test('the discard prompt hides the form behind it from screen readers', async ({ page }) => {
  await openPreview(page, '/batches/coppa/reading?scenario=sample');
  await fillField(page, 'Weight', '1150');
  await clickButton(page, 'Close');

  await expect(page.getByRole('button')).toHaveText(['Discard', 'Keep editing']);
});

for (const [reducedMotion, isMoving] of [
  ['reduce', false],
  ['no-preference', true],
] as const) {
  test(`a sheet ${isMoving ? 'slides' : 'stays still'} with reduced motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPreview(page, '/batches/coppa?scenario=sample');
    const transformCount = page.evaluate(async () => {
      const transforms = new Set<string>();
      for (let frameCount = 0; frameCount < 30;) {
        await new Promise(requestAnimationFrame);
        const sheet = document.querySelector('[role=dialog]');
        if (!sheet) continue;
        transforms.add(getComputedStyle(sheet).transform);
        frameCount += 1;
      }
      return transforms.size;
    });
    await clickButton(page, 'Add reading');

    expect((await transformCount) > 1).toBe(isMoving);
  });
}
