import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { t } from '@/i18n';
import { type ClockReading, hasLockTimedOut } from '@/lib/appLock';

import type { AppContext } from '../appContext';
import { updateSettings } from '../settings';

export type LockStatus =
  | 'unlocked'
  /** Out of the foreground. A return before the timeout needs no prompt. */
  | 'covered'
  /** The prompt opens as soon as the app is active. */
  | 'locked'
  | 'prompting'
  /** The prompt failed or was cancelled, and only the user opens it again. */
  | 'failed'
  /** The lock has turned itself off, and its notice is on screen. */
  | 'credentialMissing';

export interface LockController {
  statusStore: StoreApi<LockStatus>;
  /** Follows the app state. Returns the function that stops it. */
  start(): () => void;
  /** The action of the lock screen: opens the prompt, or dismisses the notice. */
  requestUnlock(): void;
}

/** The only writer of `app.lockStore`, whose `isLocked` is true in every status but `unlocked`. */
export function createLockController(app: AppContext): LockController {
  const { authentication, clock } = app.services;
  const statusStore = createStore<LockStatus>(() =>
    app.lockStore.getState().isLocked ? 'locked' : 'unlocked',
  );
  const getStatus = statusStore.getState;
  let backgroundedAt: ClockReading | null = null;

  function setStatus(status: LockStatus) {
    statusStore.setState(status);
    app.lockStore.setState({ isLocked: status !== 'unlocked' });
  }

  function readClocks(): ClockReading {
    return { wallMs: clock.now().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  // Covering on the way out leaves no frame to draw on the way back.
  function coverContent(appStatus: AppStateStatus) {
    if (!app.settingsStore.getState().appLockEnabled) return;
    if (getStatus() === 'unlocked') setStatus('covered');
    // Face ID and system alerts cause `inactive`, so only `background` is timed.
    if (getStatus() === 'covered' && appStatus === 'background') backgroundedAt ??= readClocks();
  }

  async function authenticateOwner(): Promise<LockStatus> {
    if (await authentication.authenticate(t('lock.prompts.unlock'))) return 'unlocked';
    if (await authentication.hasCredential()) return 'failed';
    // A failed write must not lock the owner out. The next lock repeats it.
    await updateSettings(app, { appLockEnabled: false }).catch(() => undefined);
    return 'credentialMissing';
  }

  async function showPrompt() {
    setStatus('prompting');
    const status = await authenticateOwner().catch((): LockStatus => 'failed');
    if (status === 'unlocked' && AppState.currentState === 'background') {
      backgroundedAt = readClocks();
      setStatus('covered');
    } else {
      setStatus(status);
    }
  }

  function resumeApp() {
    if (getStatus() === 'covered') {
      const isTimedOut = backgroundedAt !== null && hasLockTimedOut(backgroundedAt, readClocks());
      backgroundedAt = null;
      setStatus(isTimedOut && app.settingsStore.getState().appLockEnabled ? 'locked' : 'unlocked');
    }
    if (getStatus() === 'locked') void showPrompt();
  }

  return {
    statusStore,
    start() {
      const subscription = AppState.addEventListener('change', (appStatus) => {
        if (appStatus === 'active') resumeApp();
        else coverContent(appStatus);
      });
      if (AppState.currentState === 'active') resumeApp();
      return () => subscription.remove();
    },
    requestUnlock() {
      const status = getStatus();
      if (status === 'credentialMissing') setStatus('unlocked');
      else if (status === 'locked' || status === 'failed') void showPrompt();
    },
  };
}
