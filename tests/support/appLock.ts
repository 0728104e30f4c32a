import { act } from 'expo-router/testing-library';

import { emitAppState } from './appState';
import { createBatchFixture } from './fixtures';
import { renderApp, settleApp } from './renderApp';
import { createTestApp } from './testDevice';

/** A log with the batch "Test Cheddar" and the lock on, before its launch. */
export async function createLockedApp() {
  const testApp = await createTestApp({ settings: { appLockEnabled: true } });
  const batch = await createBatchFixture(testApp.app);
  return { ...testApp, batch, authentication: testApp.device.authentication };
}

/** Launches that log and unlocks it. Each later prompt stays open until `resolvePrompt`. */
export async function launchAndUnlock(initialUrl?: string) {
  const lockedApp = await createLockedApp();
  await renderApp(lockedApp.device, initialUrl);
  Object.assign(lockedApp.authentication, { outcome: 'pending', promptMessages: [] });
  return lockedApp;
}

export async function setAppState(status: Parameters<typeof emitAppState>[0]) {
  await act(async () => emitAppState(status));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function leaveAndReturn(backgroundMs: number) {
  await setAppState('background');
  await advanceTime(backgroundMs);
  await setAppState('active');
  await settleApp();
}

export async function resolvePrompt(authentication, isSuccess: boolean) {
  await act(async () => authentication.resolvePrompt(isSuccess));
  await settleApp();
}
