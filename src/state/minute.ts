import { startOfMinute } from 'date-fns/startOfMinute';
import { useStore } from 'zustand';

import { MS_PER_MINUTE } from '@/lib/dates';

import type { AppContext } from './appContext';
import { subscribeToAppStatus } from './appStatus';
import { useApp } from './useApp';

export function refreshMinute({ services, minuteStore }: AppContext): void {
  const now = startOfMinute(services.clock.now());
  if (now.getTime() !== minuteStore.getState().now.getTime()) minuteStore.setState({ now });
}

/** Keeps "due" and day counts current while the app stays open. */
export function startMinuteTimer(app: AppContext): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function restartTimer() {
    clearTimeout(timer);
    refreshMinute(app);
    const elapsedMs = app.services.clock.now().getTime() % MS_PER_MINUTE;
    timer = setTimeout(restartTimer, MS_PER_MINUTE - elapsedMs);
  }
  restartTimer();
  const unsubscribe = subscribeToAppStatus('active', restartTimer);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** The start of the current minute. */
export function useNow(): Date {
  return useStore(useApp().minuteStore, (state) => state.now);
}
