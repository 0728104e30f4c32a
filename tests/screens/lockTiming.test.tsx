import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  createLockedApp,
  launchAndUnlock,
  leaveAndReturn,
  resolvePrompt,
  setAppState,
} from '../support/appLock';
import { emitAppState } from '../support/appState';
import { createBatchFixture } from '../support/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';
import { setNow } from '../support/time';

const queryContent = () => screen.queryByText('Test Cheddar');

async function launchLocked(authenticationChanges) {
  const lockedApp = await createLockedApp();
  Object.assign(lockedApp.authentication, authenticationChanges);
  await renderApp(lockedApp.device);
  return lockedApp;
}

describe('cold start', () => {
  it('prompts, and renders no content before the prompt succeeds', async () => {
    const { authentication } = await launchLocked({ outcome: 'pending' });
    expect(authentication.promptMessages).toEqual(['Unlock Rindbook']);
    expect(screen.getByTestId('lock-content', { includeHiddenElements: true })).toBeEmptyElement();

    await resolvePrompt(authentication, true);
    expect(queryContent()).toBeVisible();
  });

  it('prompts only once the app is active', async () => {
    emitAppState('background');
    const { authentication } = await launchLocked({ outcome: 'pending' });
    expect(authentication.promptMessages).toHaveLength(0);
    await setAppState('active');
    expect(authentication.promptMessages).toHaveLength(1);
  });
});

describe('timeout', () => {
  it('needs no prompt after 59 s in the background', async () => {
    const { authentication } = await launchAndUnlock();
    await leaveAndReturn(59_000);
    expect(queryContent()).toBeVisible();
    expect(authentication.promptMessages).toEqual([]);
  });

  it('locks after 60 s in the background', async () => {
    const { authentication } = await launchAndUnlock();
    await leaveAndReturn(60_000);
    expect(queryContent()).toBeNull();
    expect(authentication.promptMessages).toHaveLength(1);
  });

  it('times each visit to the background separately', async () => {
    await launchAndUnlock();
    await leaveAndReturn(40_000);
    await leaveAndReturn(40_000);
    expect(queryContent()).toBeVisible();
  });

  it('does not time the inactive state', async () => {
    await launchAndUnlock();
    await setAppState('inactive');
    await advanceTime(120_000);
    await setAppState('active');
    expect(queryContent()).toBeVisible();
  });

  it('is not bypassed by a clock that is set backwards', async () => {
    await launchAndUnlock();
    const departureMs = Date.now();
    await setAppState('background');
    await advanceTime(120_000);
    setNow(new Date(departureMs + 5_000));
    await setAppState('active');
    expect(queryContent()).toBeNull();
  });

  it('starts when the prompt succeeds while the app is in the background', async () => {
    const { authentication } = await launchLocked({ outcome: 'pending' });
    await setAppState('background');
    await resolvePrompt(authentication, true);
    await advanceTime(60_000);
    await setAppState('active');
    expect(queryContent()).toBeNull();
  });

  it('does not count the time on a passcode screen that backgrounds the app', async () => {
    const { authentication } = await launchLocked({ outcome: 'pending' });
    await setAppState('background');
    await advanceTime(90_000);
    await resolvePrompt(authentication, true);
    await leaveAndReturn(0);
    expect(queryContent()).toBeVisible();
    expect(authentication.promptMessages).toHaveLength(1);
  });

  it('neither covers nor locks the app while the lock is off', async () => {
    const { app, device } = await createTestApp();
    await createBatchFixture(app);
    await renderApp(device);
    await setAppState('background');
    expect(queryContent()).toBeVisible();
    await leaveAndReturn(120_000);
    expect(device.authentication.promptMessages).toEqual([]);
  });
});

describe('failure', () => {
  it.each(['fail', 'reject'])('stays locked and offers a retry on outcome %s', async (outcome) => {
    const { authentication } = await launchLocked({ outcome });
    expect(screen.getByRole('heading', { name: 'Still locked' })).toBeVisible();
    expect(queryContent()).toBeNull();

    authentication.outcome = 'succeed';
    await pressButton('Try again');
    expect(queryContent()).toBeVisible();
  });

  it('does not prompt again by itself after a cancellation', async () => {
    const { authentication } = await launchLocked({ outcome: 'fail' });
    await leaveAndReturn(0);
    expect(authentication.promptMessages).toHaveLength(1);
    expect(queryContent()).toBeNull();
  });

  it('opens no second prompt while one is open', async () => {
    const { authentication } = await launchLocked({ outcome: 'pending' });
    await setAppState('inactive');
    await setAppState('active');
    await pressButton('Unlock');
    expect(authentication.promptMessages).toHaveLength(1);
  });
});

describe('owner access', () => {
  it('unlocks with the passcode after the biometrics are removed', async () => {
    await launchLocked({ credential: 'passcode' });
    expect(queryContent()).toBeVisible();
  });

  it('turns the lock off with a notice on a phone without a credential', async () => {
    const { testDatabase } = await launchLocked({ credential: 'none' });
    expect(screen.getByRole('heading', { name: 'App lock is off' })).toBeVisible();
    expect(testDatabase.listRows('settings')[0].appLockEnabled).toBe(0);

    await pressButton('Continue');
    expect(queryContent()).toBeVisible();
  });

  it('opens without a credential even when the setting cannot be written', async () => {
    const { device, authentication, testDatabase } = await createLockedApp();
    authentication.credential = 'none';
    testDatabase.failStatements(/^update "settings"/);
    await renderApp(device);
    await pressButton('Continue');
    expect(queryContent()).toBeVisible();
  });
});
