import type {
  NotificationPermission,
  ReminderNotification,
  ReminderResponse,
  ReminderScheduler,
} from '@/services/notifications/reminderScheduler';

export interface FakeScheduler extends ReminderScheduler {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** Makes `schedule` and `cancel` reject. */
  isFailing: boolean;
  /** Soonest first. */
  pending: ReminderNotification[];
  delivered: ReminderNotification[];
  renewalAt: Date | null;
  /** Delivers the soonest pending notification. It does not move the clock. */
  fireNext(): ReminderNotification;
  /** Taps the notification or its Done action. Without a subscriber, this launches the app. */
  respond(notification: ReminderNotification, action: ReminderResponse['action']): void;
}

export function createFakeScheduler(): FakeScheduler {
  const listeners = new Set<(response: ReminderResponse) => void>();
  let launchResponse: ReminderResponse | null = null;

  function replacePending(notificationId: string, notifications: ReminderNotification[]) {
    if (scheduler.isFailing) throw new Error(`Injected scheduler failure for ${notificationId}`);
    scheduler.pending = scheduler.pending
      .filter((pending) => pending.notificationId !== notificationId)
      .concat(notifications)
      .sort((first, second) => Date.parse(first.occurrenceAt) - Date.parse(second.occurrenceAt));
  }

  const scheduler: FakeScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isFailing: false,
    pending: [],
    delivered: [],
    renewalAt: null,
    permissionStatus: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.promptCount += 1;
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission;
    },
    async schedule({ id, ...fields }, occurrences) {
      const notificationId = `notification-${id}`;
      replacePending(
        notificationId,
        occurrences.map((occurrence) => ({
          ...fields,
          notificationId,
          ruleId: id,
          occurrenceAt: occurrence.toISOString(),
        })),
      );
      return notificationId;
    },
    cancel: async (notificationId) => replacePending(notificationId, []),
    async scheduleRenewalNotice(renewalAt) {
      scheduler.renewalAt = renewalAt;
    },
    listPending: async () => [...scheduler.pending],
    listDelivered: async () => [...scheduler.delivered],
    async dismiss(notification) {
      scheduler.delivered = scheduler.delivered.filter((delivered) => delivered !== notification);
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => void listeners.delete(listener);
    },
    fireNext() {
      const notification = scheduler.pending.shift();
      if (!notification) throw new Error('fireNext requires a pending notification');
      scheduler.delivered.push(notification);
      return notification;
    },
    respond(notification, action) {
      if (listeners.size === 0) launchResponse = { action, notification };
      for (const listener of listeners) listener({ action, notification });
    },
  };
  return scheduler;
}
