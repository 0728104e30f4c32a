import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { t } from '@/i18n';

import type {
  NotificationPermission,
  ReminderNotification,
  ReminderScheduler,
} from './reminderScheduler';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const DONE_ACTION_ID = 'done';
const RENEWAL_NOTICE_ID = 'renewal';
/** Android drops a request whose date has passed on arrival, and iOS needs a positive interval. */
const MIN_LEAD_TIME_MS = 5000;

// The unit of `Notification.date` differs between SDK versions, so `data` carries the occurrence.
const dataSchema = z.object({ ruleId: z.string(), batchId: z.string(), occurrenceAt: z.string() });

function getIdentifier({ ruleId, occurrenceAt }: ReminderNotification): string {
  return `${ruleId}_${Date.parse(occurrenceAt)}`;
}

/** Leaves out the requests that are not an occurrence, such as the renewal notice. */
function parseRequests(requests: Notifications.NotificationRequest[]): ReminderNotification[] {
  return requests.flatMap(({ content: { title, body, data: rawData } }) => {
    const { data } = dataSchema.safeParse(rawData);
    return data
      ? [{ ...data, notificationId: data.ruleId, title: title ?? '', body: body ?? '' }]
      : [];
  });
}

async function listPending(): Promise<ReminderNotification[]> {
  return parseRequests(await Notifications.getAllScheduledNotificationsAsync());
}

async function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  // Before its first prompt, Android 13 reports `denied` with `canAskAgain`.
  if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
  if (Platform.OS !== 'android') return 'granted';
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('reminders.notification.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: DONE_ACTION_ID,
      buttonTitle: t('reminders.done'),
      // A background action does not reach the listeners of an app that is not running.
      options: { opensAppToForeground: true },
    },
  ]);
}

/** A request replaces the pending one with the same `identifier`. */
async function scheduleRequest(
  identifier: string,
  date: Date,
  content: Notifications.NotificationContentInput,
): Promise<void> {
  if (date.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...content, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

/** Unlike Promise.all, it rejects only after every request has settled. */
async function settleRequests(requests: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(requests)) {
    if (result.status === 'rejected') throw result.reason;
  }
}

function cancelRequests(identifiers: string[]): Promise<void> {
  return settleRequests(
    identifiers.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
  );
}

async function listPendingIdentifiers(ruleId: string): Promise<string[]> {
  return (await listPending()).filter((pending) => pending.ruleId === ruleId).map(getIdentifier);
}

function createResponseSubscriber(): ReminderScheduler['subscribeToResponses'] {
  let lastResponseKey: string | null = null;
  return (listener) => {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { request } = response.notification;
      // The launch response can arrive both as the last response and as an event.
      const responseKey = `${request.identifier} ${response.actionIdentifier}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      const action = response.actionIdentifier === DONE_ACTION_ID ? 'done' : 'open';
      for (const notification of parseRequests([request])) listener({ action, notification });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  };
}

export function createDeviceScheduler(): ReminderScheduler {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Android's pending list survives a restore without its alarms, so a request counts as scheduled
  // only when this process has made it. The value is the text of the request.
  const scheduledTexts = new Map<string, string>();
  let isRegistered = false;

  async function registerOnce() {
    if (!isRegistered) await registerChannelAndCategory();
    isRegistered = true;
  }

  async function scheduleOccurrence(notification: ReminderNotification, pendingIds: string[]) {
    const { ruleId, batchId, occurrenceAt, title, body } = notification;
    const identifier = getIdentifier(notification);
    const text = `${title}\n${body}`;
    if (pendingIds.includes(identifier) && scheduledTexts.get(identifier) === text) return;
    await scheduleRequest(identifier, new Date(occurrenceAt), {
      title,
      body,
      data: { ruleId, batchId, occurrenceAt },
      categoryIdentifier: CATEGORY_ID,
    });
    scheduledTexts.set(identifier, text);
  }

  return {
    permissionStatus: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await registerOnce();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async schedule({ id, ...fields }, occurrences) {
      await registerOnce();
      const notifications = occurrences.map((occurrence) => ({
        ...fields,
        notificationId: id,
        ruleId: id,
        occurrenceAt: occurrence.toISOString(),
      }));
      const identifiers = notifications.map(getIdentifier);
      const pendingIds = await listPendingIdentifiers(id);
      await cancelRequests(pendingIds.filter((pendingId) => !identifiers.includes(pendingId)));
      await settleRequests(notifications.map((entry) => scheduleOccurrence(entry, pendingIds)));
      return id;
    },
    cancel: async (notificationId) => cancelRequests(await listPendingIdentifiers(notificationId)),
    scheduleRenewalNotice: (renewalAt) =>
      renewalAt
        ? scheduleRequest(RENEWAL_NOTICE_ID, renewalAt, {
            title: t('reminders.notification.renewalTitle'),
            body: t('reminders.notification.renewalBody'),
          })
        : cancelRequests([RENEWAL_NOTICE_ID]),
    listPending,
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return parseRequests(notifications.map(({ request }) => request));
    },
    dismiss: (notification) => Notifications.dismissNotificationAsync(getIdentifier(notification)),
    subscribeToResponses: createResponseSubscriber(),
  };
}
