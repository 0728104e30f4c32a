import { test } from '@playwright/test';

import { SCREEN_STATES } from '../screenStates';
import { openScreenState } from '../screenStates/screenState';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state);
        await page.screenshot({ path: `artifacts/screenshots/${colorScheme}/${state.name}.png` });
      });
    }
  });
}
