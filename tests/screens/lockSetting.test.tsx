import { screen } from 'expo-router/testing-library';

import { launchAndUnlock, resolvePrompt } from '../support/appLock';
import { pressByRole, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

const NOT_CONFIRMED = /did not confirm it was you/;

const toggleLock = () => pressByRole('switch', 'App lock');

function expectLockSetting(testDatabase, isEnabled: boolean) {
  expect(screen.getByRole('switch', { name: 'App lock', checked: isEnabled })).toBeOnTheScreen();
  expect(testDatabase.listRows('settings')[0].appLockEnabled).toBe(Number(isEnabled));
}

async function openSettings(authenticationChanges = {}) {
  const { device, testDatabase } = await createTestApp({ plan: 'free' });
  const authentication = Object.assign(device.authentication, authenticationChanges);
  await renderApp(device, '/settings');
  return { authentication, testDatabase };
}

describe('enabling', () => {
  it('takes one successful prompt, on the free plan too', async () => {
    const { authentication, testDatabase } = await openSettings();
    await toggleLock();
    expect(authentication.promptMessages).toEqual(['Turn on app lock']);
    expectLockSetting(testDatabase, true);
  });

  it.each(['passcode', 'none'])('is refused when the credential is %s', async (credential) => {
    const { authentication, testDatabase } = await openSettings({ credential });
    await toggleLock();
    expect(screen.getByText(/needs face or fingerprint unlock/)).toBeVisible();
    expect(authentication.promptMessages).toEqual([]);
    expectLockSetting(testDatabase, false);
  });

  it('is refused when the prompt fails', async () => {
    const { testDatabase } = await openSettings({ outcome: 'fail' });
    await toggleLock();
    expect(screen.getByText(NOT_CONFIRMED)).toBeVisible();
    expectLockSetting(testDatabase, false);
  });

  it('opens one prompt for a double tap', async () => {
    const { authentication } = await openSettings({ outcome: 'pending' });
    await toggleLock();
    await toggleLock();
    expect(authentication.promptMessages).toHaveLength(1);
  });

  it('reports a failed write and leaves the lock off', async () => {
    const { testDatabase } = await openSettings();
    testDatabase.failStatements(/^update "settings"/);
    await toggleLock();
    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expectLockSetting(testDatabase, false);
  });

  it('keeps the app out of the app switcher until the lock is disabled', async () => {
    const { authentication } = await openSettings();
    expect(authentication.isSwitcherPrivate).toBe(false);
    await toggleLock();
    expect(authentication.isSwitcherPrivate).toBe(true);
    await toggleLock();
    expect(authentication.isSwitcherPrivate).toBe(false);
  });
});

describe('disabling', () => {
  it('waits for a successful prompt', async () => {
    const { authentication, testDatabase } = await launchAndUnlock('/settings');
    await toggleLock();
    expectLockSetting(testDatabase, true);
    await resolvePrompt(authentication, true);
    expectLockSetting(testDatabase, false);
  });

  it('is refused when the prompt fails', async () => {
    const { authentication, testDatabase } = await launchAndUnlock('/settings');
    await toggleLock();
    await resolvePrompt(authentication, false);
    expect(screen.getByText(NOT_CONFIRMED)).toBeVisible();
    expectLockSetting(testDatabase, true);
  });

  it('needs no prompt once the phone has no credential', async () => {
    const { authentication, testDatabase } = await launchAndUnlock('/settings');
    authentication.credential = 'none';
    await toggleLock();
    expectLockSetting(testDatabase, false);
  });
});
