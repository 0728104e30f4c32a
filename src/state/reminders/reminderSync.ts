import { createSerialTask } from '@/lib/serialTask';

import { reconcileCalendar } from './calendarSync';
import { type LaunchHistory, reconcileNotifications } from './notificationSync';
import type { AppContext } from '../appContext';
import { subscribeToAppStatus } from '../appStatus';
import { subscribeToWrites } from '../writes';

/** Keeps notifications and calendar events in line with the database. Returns the stop function. */
export function startReminderSync(app: AppContext): () => void {
  const history: LaunchHistory = { hasRequestedPermission: false, scheduledRuleIds: new Set() };
  // Separate tasks, so that an open permission prompt does not delay the calendar.
  const runNotificationTask = createSerialTask(() => reconcileNotifications(app, history));
  const runCalendarTask = createSerialTask(() => reconcileCalendar(app));
  let timer: ReturnType<typeof setTimeout> | undefined;

  // The timer lets the queries of the screen reach the database first.
  function requestReconciliation() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      void runNotificationTask();
      void runCalendarTask();
    }, 0);
  }

  const unsubscribeFunctions = [
    subscribeToWrites(app, ['batches', 'reminders'], requestReconciliation),
    subscribeToAppStatus('active', requestReconciliation),
    app.settingsStore.subscribe((settings, previous) => {
      if (settings.appLockEnabled !== previous.appLockEnabled) requestReconciliation();
    }),
    app.lockStore.subscribe(({ isLocked }, previous) => {
      if (previous.isLocked && !isLocked) requestReconciliation();
    }),
    app.reminderSyncStore.subscribe(({ retryCount }, previous) => {
      if (retryCount !== previous.retryCount) requestReconciliation();
    }),
  ];
  requestReconciliation();

  return () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

export function retryReminderSync(app: AppContext): void {
  app.reminderSyncStore.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
}
