import { useEffect, useEffectEvent } from 'react';

import { createSerialTask } from '@/lib/serialTask';
import type { ReminderResponse } from '@/services/notifications/reminderScheduler';

import { useApp } from '../useApp';

/** Passes each response to `onResponse` in order, once the app is unlocked. */
export function useNotificationResponses(
  onResponse: (response: ReminderResponse) => Promise<void>,
): void {
  const { services, lockStore } = useApp();
  const handleResponse = useEffectEvent(onResponse);

  useEffect(() => {
    const responses: ReminderResponse[] = [];
    const runQueue = createSerialTask(async () => {
      while (!lockStore.getState().isLocked) {
        const response = responses.shift();
        if (!response) return;
        await handleResponse(response);
      }
    });
    const unsubscribeFunctions = [
      lockStore.subscribe(() => void runQueue()),
      services.scheduler.subscribeToResponses((response) => {
        responses.push(response);
        void runQueue();
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [services, lockStore]);
}
