import type { Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import type { FakeAuthentication } from '../../dev/fakeAuthentication';

const SETTINGS_URL = '/settings?scenario=sample&plan=free';

function toggleLock(page: Page) {
  return page.getByRole('switch', { name: 'App lock' }).click();
}

/** Turns the lock on and launches again, with `changes` applied to the stand-in before it is used. */
async function relaunchLocked(page: Page, changes: Partial<FakeAuthentication>) {
  await toggleLock(page);
  await page.getByText('App lock is on').waitFor();
  await page.addInitScript((authenticationChanges) => {
    Object.defineProperty(window, 'rindbookServices', {
      set: (services) => Object.assign(services.authentication, authenticationChanges),
    });
  }, changes);
  await page.reload();
}

export const lockStates: ScreenState[] = [
  {
    name: 'lock-setting-on',
    url: SETTINGS_URL,
    prepare: toggleLock,
    expectedText: 'App lock is on',
  },
  {
    name: 'lock-setting-refused',
    url: SETTINGS_URL,
    async prepare(page) {
      await page.evaluate(() => (window.rindbookServices.authentication.credential = 'passcode'));
      await toggleLock(page);
      await page.getByText(/^App lock needs/).scrollIntoViewIfNeeded();
    },
    expectedText: /^App lock needs/,
  },
  {
    name: 'lock-prompting',
    url: SETTINGS_URL,
    prepare: (page) => relaunchLocked(page, { outcome: 'pending' }),
    expectedText: 'Your log is locked',
  },
  {
    name: 'lock-failed',
    url: SETTINGS_URL,
    prepare: (page) => relaunchLocked(page, { outcome: 'fail' }),
    expectedText: 'Still locked',
  },
  {
    name: 'lock-credential-missing',
    url: SETTINGS_URL,
    prepare: (page) => relaunchLocked(page, { credential: 'none' }),
    expectedText: 'App lock is off',
  },
];
