import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceScheduler } from './deviceScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const RULE = { id: 'rule-1', batchId: 'batch-1', title: 'Turn the wheel', body: 'Brie' };
const [FIRST, SECOND, THIRD] = [12, 13, 14].map((day) => new Date(`2027-01-${day}T08:00:00Z`));
const requests = new Map();

function listPendingDates() {
  return [...requests.values()].map(({ trigger }) => trigger.date);
}

beforeEach(() => {
  jest.restoreAllMocks();
  for (const value of Object.values(native)) value.mockReset?.();
  requests.clear();
  native.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requests.values()]);
  native.scheduleNotificationAsync.mockImplementation(async (request) => {
    requests.set(request.identifier, request);
    return request.identifier;
  });
  native.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void requests.delete(id),
  );
  native.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

it('shows notifications in the foreground', async () => {
  createDeviceScheduler();
  const [handler] = native.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('schedule', () => {
  it('makes a DATE request on the channel, with the occurrence in data', async () => {
    await createDeviceScheduler().schedule(RULE, [FIRST]);
    expect([...requests.values()]).toMatchObject([
      {
        identifier: `rule-1_${FIRST.getTime()}`,
        trigger: { type: 'date', date: FIRST, channelId: 'reminders' },
        content: {
          categoryIdentifier: 'reminder',
          data: { ruleId: 'rule-1', batchId: 'batch-1', occurrenceAt: FIRST.toISOString() },
        },
      },
    ]);
  });

  it('registers a Done action that opens the app', async () => {
    await createDeviceScheduler().schedule(RULE, [FIRST]);
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    ]);
  });

  it('requests only the occurrences that changed', async () => {
    const scheduler = createDeviceScheduler();
    await scheduler.schedule(RULE, [FIRST, SECOND]);
    await scheduler.schedule(RULE, [SECOND, THIRD]);
    expect(listPendingDates()).toEqual([SECOND, THIRD]);
    expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
  });

  it('replaces a request whose text changed', async () => {
    const scheduler = createDeviceScheduler();
    await scheduler.schedule(RULE, [FIRST]);
    await scheduler.schedule({ ...RULE, body: 'Coppa' }, [FIRST]);
    expect(await scheduler.listPending()).toMatchObject([{ body: 'Coppa' }]);
  });

  it('repeats the request of an earlier process, whose alarm may be lost', async () => {
    await createDeviceScheduler().schedule(RULE, [FIRST]);
    await createDeviceScheduler().schedule(RULE, [FIRST]);
    expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    expect(requests.size).toBe(1);
  });

  it('makes no request less than 5 seconds ahead', async () => {
    const dates = [4999, 5000].map((leadTimeMs) => new Date(Date.now() + leadTimeMs));
    await createDeviceScheduler().schedule(RULE, dates);
    expect(listPendingDates()).toEqual([dates[1]]);
  });

  it('keeps a pending request that is about to fire', async () => {
    await createDeviceScheduler().schedule(RULE, [FIRST]);
    jest.setSystemTime(FIRST.getTime() - 2000);
    await createDeviceScheduler().schedule(RULE, [FIRST]);
    expect(listPendingDates()).toEqual([FIRST]);
  });

  it('makes the other requests before it rejects for one', async () => {
    native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Injected failure'));
    await expect(createDeviceScheduler().schedule(RULE, [FIRST, SECOND])).rejects.toThrow();
    expect(listPendingDates()).toEqual([SECOND]);
  });
});

it('cancels every occurrence of one notificationId', async () => {
  const scheduler = createDeviceScheduler();
  const notificationId = await scheduler.schedule(RULE, [FIRST, SECOND]);
  await scheduler.schedule({ ...RULE, id: 'rule-10' }, [THIRD]);
  await scheduler.cancel(notificationId);
  expect(listPendingDates()).toEqual([THIRD]);
});

it('keeps one renewal notice, which is not listed as an occurrence', async () => {
  const scheduler = createDeviceScheduler();
  await scheduler.scheduleRenewalNotice(FIRST);
  await scheduler.scheduleRenewalNotice(SECOND);
  expect(listPendingDates()).toEqual([SECOND]);
  expect(await scheduler.listPending()).toEqual([]);
  await scheduler.scheduleRenewalNotice(null);
  expect(requests.size).toBe(0);
});

it('dismisses a delivered notification by the identifier of its request', async () => {
  const scheduler = createDeviceScheduler();
  await scheduler.schedule(RULE, [FIRST]);
  const [request] = requests.values();
  native.getPresentedNotificationsAsync.mockResolvedValue([{ request }]);
  const [notification] = await scheduler.listDelivered();
  await scheduler.dismiss(notification);
  expect(native.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
});

describe('permission on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    [{ status: 'denied', canAskAgain: true }, null, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, null, 'denied'],
    [{ status: 'granted' }, { importance: 6 }, 'granted'],
    [{ status: 'granted' }, { importance: 2 }, 'denied'],
  ])('maps %j with channel %j to %s', async (permissions, channel, expectedStatus) => {
    native.getPermissionsAsync.mockResolvedValue(permissions);
    native.getNotificationChannelAsync.mockResolvedValue(channel);
    expect(await createDeviceScheduler().permissionStatus()).toBe(expectedStatus);
  });

  it('creates the channel before the request', async () => {
    native.requestPermissionsAsync.mockImplementation(async () => ({
      status: native.setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
    }));
    expect(await createDeviceScheduler().requestPermission()).toBe('granted');
  });
});

describe('responses', () => {
  function createResponse(actionIdentifier: string) {
    const data = { ruleId: 'rule-1', batchId: 'batch-1', occurrenceAt: FIRST.toISOString() };
    return { actionIdentifier, notification: { request: { identifier: 'a', content: { data } } } };
  }

  function subscribeListener() {
    const listener = jest.fn();
    createDeviceScheduler().subscribeToResponses(listener);
    const [emitResponse] = native.addNotificationResponseReceivedListener.mock.lastCall;
    return { listener, emitResponse };
  }

  it('passes the launch response once and clears it', () => {
    native.getLastNotificationResponse.mockReturnValue(createResponse('done'));
    const { listener, emitResponse } = subscribeListener();
    emitResponse(createResponse('done'));
    expect(listener.mock.calls).toMatchObject([[{ action: 'done' }]]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('passes a tap on the notification as "open"', () => {
    const { listener, emitResponse } = subscribeListener();
    emitResponse(createResponse('expo.modules.notifications.actions.DEFAULT'));
    expect(listener.mock.calls).toMatchObject([
      [{ action: 'open', notification: { batchId: 'batch-1' } }],
    ]);
  });
});
