import { expect, type Page } from '@playwright/test';

import { openPreview } from '../support/preview';

/** One state of one screen. Screenshots and the accessibility tests both visit every state. */
export interface ScreenState {
  name: string;
  url: string;
  /** The steps from `url` to the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
}

export async function openScreenState(page: Page, { url, prepare, expectedText }: ScreenState) {
  await openPreview(page, url);
  await prepare?.(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await waitForStableLayout(page);
}

/** Resolves when no element has moved or faded for 10 frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    function describeLayout() {
      const elements = [...document.querySelectorAll('#root div')];
      return elements
        .filter((element) => !element.closest('[role=progressbar]'))
        .map((element) => {
          const { x, y } = element.getBoundingClientRect();
          return `${x},${y},${getComputedStyle(element).opacity}`;
        })
        .join();
    }
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 10) {
      await new Promise(requestAnimationFrame);
      const layout = describeLayout();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}
