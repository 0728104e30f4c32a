import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createLockController, type LockStatus } from './lockController';
import { useSetting } from '../settings';
import { useApp } from '../useApp';

function useSwitcherPrivacy(): void {
  const { authentication } = useApp().services;
  const isLockEnabled = useSetting('appLockEnabled');
  useEffect(() => {
    if (!isLockEnabled) return undefined;
    // Android rejects the call when it has no activity, and then has no window to protect.
    const setPrivacy = (isEnabled: boolean) =>
      void authentication.setSwitcherPrivacy(isEnabled).catch(() => undefined);
    setPrivacy(true);
    return () => setPrivacy(false);
  }, [authentication, isLockEnabled]);
}

/** Runs the app lock. Only LockGate calls it; other components read `useIsLocked`. */
export function useAppLock(): { status: LockStatus; requestUnlock: () => void } {
  const app = useApp();
  const [controller] = useState(() => createLockController(app));
  useEffect(() => controller.start(), [controller]);
  useSwitcherPrivacy();
  return { status: useStore(controller.statusStore), requestUnlock: controller.requestUnlock };
}
