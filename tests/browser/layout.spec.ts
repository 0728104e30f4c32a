import { expect, type Page, test } from '@playwright/test';

import { SCREEN_STATES } from '../screenStates';
import { openScreenState, waitForStableLayout } from '../screenStates/screenState';
import { installFontScale, setFontScale } from '../support/fontScale';
import {
  listClippedNumberFields,
  listClippedTexts,
  listUnreachableControls,
  measureScrollHeight,
} from '../support/layoutFindings';

const SMALL_WINDOW = { width: 320, height: 568 };
/** Tall enough that a list mounts the rows below the first screenful. */
const TALL_WINDOW = { width: 320, height: 2200 };
/** What the header and footer must leave for the scrolling content. */
const MIN_SCROLL_HEIGHT = 160;

/** One state of each distinct layout that shows a batch or recipe name. */
const NAMED_STATES = [
  'batches',
  'batches-search',
  'batch-edit-discard',
  'batch-readings',
  'batch-finished',
  'batch-menu',
  'batch-delete',
  'curves-compare',
  'today-task-actions',
  'today-weigh-in-summary',
  'recipes',
  'recipes-delete',
  'recipes-start-batch',
  'pdf-preview',
  'widgets-paid',
];

const OTHER_STATES = [
  'first-launch',
  'batches-empty',
  'batch-journal',
  'stage-finished',
  'reading-add',
  'reading-unusual',
  'reading-deleted',
  'adjustment',
  'large-controls-batch',
  'pounds-reading',
  'settings',
  'reminders-tab',
  'reminders-edit',
  'today-weigh-in',
  'today-climate-errors',
  'curves',
  'curves-free',
  'recipes-free',
  'recipes-editor',
  'paywall',
  'paywall-failed',
  'pdf-failure',
  'lock-failed',
];

async function expectIntactLayout(page: Page, fontScale: number, pathPrefix: string) {
  await setFontScale(page, fontScale);

  await page.setViewportSize(TALL_WINDOW);
  await waitForStableLayout(page);
  await page.screenshot({ path: `${pathPrefix}-tall.png` });
  expect.soft(await listClippedTexts(page), `tall window at scale ${fontScale}`).toEqual([]);

  await page.setViewportSize(SMALL_WINDOW);
  await waitForStableLayout(page);
  await page.screenshot({ path: `${pathPrefix}.png` });
  expect.soft(await listClippedTexts(page), `clipped at scale ${fontScale}`).toEqual([]);
  expect.soft(await listClippedNumberFields(page), `fields at scale ${fontScale}`).toEqual([]);
  expect.soft(await listUnreachableControls(page), `controls at scale ${fontScale}`).toEqual([]);
  expect
    .soft((await measureScrollHeight(page)) ?? Infinity, `scroll height at scale ${fontScale}`)
    .toBeGreaterThanOrEqual(MIN_SCROLL_HEIGHT);
}

const CASES = [
  ...[...NAMED_STATES, ...OTHER_STATES].map((name) => ({ name, longNames: 'spaced' })),
  ...NAMED_STATES.map((name) => ({ name, longNames: 'unbroken' })),
];

for (const { name, longNames } of CASES) {
  test(`${name} fits 320 pt at 100% and 200% text with ${longNames} names`, async ({ page }) => {
    const state = SCREEN_STATES.find((candidate) => candidate.name === name);
    if (!state) throw new Error(`SCREEN_STATES has no state named ${name}`);
    const url = state.url.replace('scenario=', `longNames=${longNames}&scenario=`);
    await installFontScale(page);
    await openScreenState(page, { ...state, url });

    for (const fontScale of [1, 2]) {
      const pathPrefix = `artifacts/layout/${longNames}-${fontScale * 100}/${name}`;
      await expectIntactLayout(page, fontScale, pathPrefix);
    }
  });
}
