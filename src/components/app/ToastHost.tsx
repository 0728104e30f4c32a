import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsLocked } from '@/state/lock/useIsLocked';
import { dismissToast, showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';
import { Toast } from '@/ui/Toast';

import { useAction } from '../common/useAction';

const MIN_DURATION_MS = 2500;
const UNDO_DURATION_MS = 8000;
const READING_MS_PER_CHARACTER = 70;

export function ToastHost() {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const [routeGroup] = useSegments();
  const isLocked = useIsLocked();
  const pendingToast = useStore(app.toastStore, (state) => state.toast);
  // A toast waits behind the lock, where it must be neither announced nor timed out.
  const toast = isLocked ? null : pendingToast;

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = Math.max(
      toast.undo ? UNDO_DURATION_MS : MIN_DURATION_MS,
      toast.message.length * READING_MS_PER_CHARACTER,
    );
    const timer = setTimeout(() => dismissToast(app), durationMs);
    return () => clearTimeout(timer);
  }, [app, toast]);

  if (!toast) return null;
  const { message, undo } = toast;

  function handleUndo() {
    void runAction(async () => {
      await undo?.();
      showToast(app, { message: t('common.undone') });
    });
  }

  return (
    <Toast
      message={message}
      isBelowHeader={routeGroup !== '(tabs)' && routeGroup !== '(sheets)'}
      action={undo && { label: t('common.undo'), onPress: handleUndo }}
      onDismiss={() => dismissToast(app)}
    />
  );
}
