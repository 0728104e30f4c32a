import type { IsoDateTime } from '@/lib/model';

/** `undetermined` means that a request can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotifiedRule {
  id: string;
  batchId: string;
  title: string;
  body: string;
}

/** The notification of one occurrence. */
export interface ReminderNotification {
  /** Shared by all occurrences of the rule. */
  notificationId: string;
  ruleId: string;
  batchId: string;
  occurrenceAt: IsoDateTime;
  title: string;
  body: string;
}

export interface ReminderResponse {
  action: 'open' | 'done';
  notification: ReminderNotification;
}

export interface ReminderScheduler {
  permissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the queued occurrences of `rule`. Returns the notificationId that covers them all. */
  schedule(rule: NotifiedRule, occurrences: Date[]): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** Replaces the notification that asks the user to open the app; null removes it. */
  scheduleRenewalNotice(renewalAt: Date | null): Promise<void>;
  listPending(): Promise<ReminderNotification[]>;
  listDelivered(): Promise<ReminderNotification[]>;
  dismiss(notification: ReminderNotification): Promise<void>;
  /** Starts with the response that launched the app, if any. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}
