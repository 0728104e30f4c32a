import { type ActiveSchedule, listActiveSchedules } from '@/db/reminderRules';
import { alignOccurrence, isStaleOccurrence } from '@/lib/reminderSchedule';

import { updateNotificationQueue } from './notificationQueue';
import { alignRules } from './ruleWrites';
import type { AppContext } from '../appContext';

/** What the reconciliations of one launch have done so far. */
export interface LaunchHistory {
  hasRequestedPermission: boolean;
  /** Each rule is scheduled once per launch, because a restore can leave entries that never fire. */
  scheduledRuleIds: Set<string>;
}

/** The system prompt waits for the first rule, and never opens over the lock. */
async function ensurePermission(app: AppContext, history: LaunchHistory): Promise<boolean> {
  const { scheduler } = app.services;
  let permission = await scheduler.permissionStatus();
  const canPrompt = !history.hasRequestedPermission && !app.lockStore.getState().isLocked;
  if (permission === 'undetermined' && canPrompt) {
    permission = await scheduler.requestPermission();
    history.hasRequestedPermission = true;
  }
  return permission === 'granted';
}

async function alignToTimeZone(app: AppContext, schedules: ActiveSchedule[]): Promise<void> {
  const shiftedIds = schedules
    .filter(
      ({ nextAt, timeOfDay }) =>
        alignOccurrence(nextAt, timeOfDay).getTime() !== Date.parse(nextAt),
    )
    .map(({ id }) => id);
  if (shiftedIds.length > 0) await alignRules(app, shiftedIds);
}

async function dismissStaleNotifications(app: AppContext, schedules: ActiveSchedule[]) {
  const { scheduler } = app.services;
  for (const notification of await scheduler.listDelivered()) {
    const schedule = schedules.find(({ id }) => id === notification.ruleId);
    if (!schedule || isStaleOccurrence(schedule, notification.occurrenceAt)) {
      await scheduler.dismiss(notification);
    }
  }
}

/** Makes the phone's notifications match the rules in the database. It never rejects. */
export async function reconcileNotifications(app: AppContext, history: LaunchHistory) {
  try {
    const schedules = await app.database.read(listActiveSchedules);
    await alignToTimeZone(app, schedules);
    const isPermissionDenied = schedules.length > 0 && !(await ensurePermission(app, history));
    app.reminderSyncStore.setState({ isPermissionDenied });
    const isComplete = await updateNotificationQueue(
      app,
      isPermissionDenied ? [] : schedules,
      history.scheduledRuleIds,
    );
    await dismissStaleNotifications(app, schedules);
    app.reminderSyncStore.setState({ hasSchedulerFailure: !isComplete });
  } catch {
    app.reminderSyncStore.setState({ hasSchedulerFailure: true });
  }
}
