import type { Page } from '@playwright/test';

import { type ScreenState, waitForStableLayout } from './screenState';
import { fillField } from '../support/preview';

const SAMPLE = 'scenario=sample&plan=pro';
const LARGE = 'scenario=large&plan=pro';

/** The top of the tabs once they are pinned under the header. */
const PINNED_TABS_Y = 70;

async function scrollToCharts(page: Page, extraDistance = 0) {
  const tabs = page.getByRole('tablist').last();
  await page.getByText('Weight loss', { exact: true }).first().waitFor();
  await waitForStableLayout(page);
  await tabs.hover();
  const { y } = await tabs.boundingBox();
  await page.mouse.wheel(0, y - PINNED_TABS_Y + extraDistance);
  await waitForStableLayout(page);
}

function createTabState(
  name: string,
  batchId: string,
  expectedText: string | RegExp,
  scenario = SAMPLE,
): ScreenState {
  return {
    name,
    url: `/batches/${batchId}?tab=curves&${scenario}`,
    async prepare(page) {
      await page.getByText(expectedText).first().waitFor();
      await scrollToCharts(page);
    },
    expectedText,
  };
}

export const curvesStates: ScreenState[] = [
  createTabState('curves', 'coppa', /may reach your target between/),
  {
    ...createTabState('curves-conditions', 'coppa', 'Touch a chart to read any point.'),
    prepare: (page) => scrollToCharts(page, 2000),
  },
  {
    ...createTabState('curves-touched', 'coppa', '17.4%'),
    async prepare(page) {
      await scrollToCharts(page);
      await page.getByRole('img', { name: /^Weight loss/ }).click({ position: { x: 100, y: 90 } });
    },
  },
  createTabState('curves-coated', 'lamb', /may reach your target between/),
  createTabState('curves-target-reached', 'saucisson', 'Target 38%'),
  createTabState('curves-no-target', 'tomme', 'Compare batches'),
  createTabState('curves-empty', 'camembert', 'Add at least two readings'),
  createTabState(
    'curves-dense',
    'batch-1',
    'Target 35%',
    `${LARGE}&batchCount=1&readingCount=5000`,
  ),
  createTabState('curves-free', 'coppa', 'See how it ages', 'scenario=sample&plan=free'),
  createTabState('curves-free-empty', 'camembert', 'See how it ages', 'scenario=sample&plan=free'),
  { name: 'curves-compare', url: `/batches/coppa/compare?${SAMPLE}`, expectedText: /Same recipe/ },
  {
    name: 'curves-compare-three',
    url: `/batches/coppa/compare?${SAMPLE}`,
    async prepare(page) {
      for (const name of ['Spring coppa', 'Saucisson', 'Lamb prosciutto']) {
        await fillField(page, 'Search batches', name);
        await page.getByRole('img', { name: /^Weight loss/ }).waitFor({ state: 'hidden' });
        await page.getByRole('checkbox', { name }).click();
      }
    },
    expectedText: '25.5% on day 68',
  },
  {
    name: 'curves-compare-no-match',
    url: `/batches/coppa/compare?${SAMPLE}`,
    prepare: (page) => fillField(page, 'Search batches', 'stilton'),
    expectedText: 'No batches found',
  },
  {
    name: 'curves-compare-empty',
    url: `/batches/batch-1/compare?${LARGE}&batchCount=1`,
    expectedText: 'Nothing to compare yet',
  },
  {
    name: 'curves-compare-free',
    url: '/batches/coppa/compare?scenario=sample&plan=free',
    expectedText: 'See how it ages',
  },
];
