import {
  type ActiveSchedule,
  clearNotificationIds,
  listNamedRules,
  type NamedRule,
  updateRuleRow,
} from '@/db/reminderRules';
import { t } from '@/i18n';
import { MAX_PENDING_NOTIFICATIONS, planNotifications } from '@/lib/notificationPlan';
import { getTaskName } from '@/lib/reminderText';
import type {
  NotifiedRule,
  ReminderNotification,
} from '@/services/notifications/reminderScheduler';

import type { AppContext } from '../appContext';

interface RuleUpdate {
  rule: NotifiedRule;
  occurrences: Date[];
  pending: ReminderNotification[];
}

function toNotifiedRule(app: AppContext, rule: NamedRule): NotifiedRule {
  const { appLockEnabled } = app.settingsStore.getState();
  const body = appLockEnabled ? t('reminders.notification.lockedBody') : rule.batchName;
  return { id: rule.id, batchId: rule.batchId, title: getTaskName(rule), body };
}

function isUpToDate({ rule, occurrences, pending }: RuleUpdate): boolean {
  const times = new Set(occurrences.map((occurrence) => occurrence.toISOString()));
  return (
    pending.length === times.size &&
    pending.every(
      ({ title, body, occurrenceAt }) =>
        title === rule.title && body === rule.body && times.has(occurrenceAt),
    )
  );
}

function getGrowth({ occurrences, pending }: RuleUpdate): number {
  return occurrences.length - pending.length;
}

/** No screen shows `notificationId`, so this write refreshes no query. */
async function storeNotificationIds(
  app: AppContext,
  rules: NamedRule[],
  notificationIds: Map<string, string>,
  cancelledIds: string[],
): Promise<void> {
  const changedIds = [...notificationIds].filter(([ruleId, notificationId]) =>
    rules.some((rule) => rule.id === ruleId && rule.notificationId !== notificationId),
  );
  if (changedIds.length === 0 && cancelledIds.length === 0) return;
  await app.database.runTransaction(async (db) => {
    await clearNotificationIds(db, cancelledIds);
    for (const [ruleId, notificationId] of changedIds) {
      await updateRuleRow(db, ruleId, { notificationId });
    }
  });
}

/**
 * Calls the scheduler for the rules whose pending notifications differ from the plan, and for those
 * not in `scheduledRuleIds`. Returns false when a call failed; the calls after it are still made.
 */
export async function updateNotificationQueue(
  app: AppContext,
  schedules: ActiveSchedule[],
  scheduledRuleIds: Set<string>,
): Promise<boolean> {
  const { scheduler, clock } = app.services;
  const plan = planNotifications(schedules, clock.now());
  const rules = await app.database.read((db) => listNamedRules(db, [...plan.occurrences.keys()]));
  const pending = await scheduler.listPending();
  const cancelledIds: string[] = [];
  const notificationIds = new Map<string, string>();
  // The renewal notice takes one entry.
  let entryCount = pending.length + 1;
  let isComplete = true;

  const obsolete = pending.filter(({ ruleId }) => !rules.some(({ id }) => id === ruleId));
  for (const notificationId of new Set(obsolete.map((entry) => entry.notificationId))) {
    try {
      await scheduler.cancel(notificationId);
      cancelledIds.push(notificationId);
      entryCount -= obsolete.filter((entry) => entry.notificationId === notificationId).length;
    } catch {
      isComplete = false;
    }
  }

  // Rules that shrink go first, so that the queue is within its limit at every step.
  const updates = rules
    .map((rule) => ({
      rule: toNotifiedRule(app, rule),
      occurrences: plan.occurrences.get(rule.id) ?? [],
      pending: pending.filter(({ ruleId }) => ruleId === rule.id),
    }))
    .filter((update) => !scheduledRuleIds.has(update.rule.id) || !isUpToDate(update))
    .sort((first, second) => getGrowth(first) - getGrowth(second));
  for (const update of updates) {
    const growth = getGrowth(update);
    if (growth > 0 && entryCount + growth > MAX_PENDING_NOTIFICATIONS) continue;
    try {
      notificationIds.set(
        update.rule.id,
        await scheduler.schedule(update.rule, update.occurrences),
      );
      scheduledRuleIds.add(update.rule.id);
      entryCount += growth;
    } catch {
      isComplete = false;
      entryCount += Math.max(growth, 0);
    }
  }

  await scheduler.scheduleRenewalNotice(plan.renewalAt);
  await storeNotificationIds(app, rules, notificationIds, cancelledIds);
  return isComplete;
}
