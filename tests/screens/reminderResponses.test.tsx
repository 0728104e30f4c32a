import { act, screen } from 'expo-router/testing-library';

import { deleteBatch } from '@/state/batches/batchWrites';

import { resolvePrompt, setAppState } from '../support/appLock';
import { createBatchApp, createRuleFixture, launchReminderSync } from '../support/reminderFixtures';
import { renderApp, settleApp } from '../support/renderApp';
import { setNow } from '../support/time';

/** The app is not running, and the first notification of its rule has been delivered. */
async function deliverNotification({ rule = {}, settings = {} } = {}) {
  const testApp = await createBatchApp({ settings });
  const { app, batch, device, testDatabase } = testApp;
  await createRuleFixture(app, batch.id, rule);
  const stopSync = await launchReminderSync(app);
  stopSync();
  const notification = device.scheduler.fireNext();
  setNow(notification.occurrenceAt);

  async function sendResponse(action: 'open' | 'done') {
    await act(async () => device.scheduler.respond(notification, action));
    await settleApp();
  }
  const listCompletions = () => testDatabase.listRows('reminderCompletions');
  return { ...testApp, notification, sendResponse, listCompletions };
}

it('opens the batch of a tapped notification, and completes nothing', async () => {
  const { batch, device, sendResponse, listCompletions } = await deliverNotification();
  await renderApp(device);
  await sendResponse('open');
  expect(screen).toHavePathname(`/batches/${batch.id}`);
  expect(screen.getByRole('button', { name: 'Done: Turn the wheel' })).toBeOnTheScreen();
  expect(listCompletions()).toEqual([]);
});

it('completes a weigh task from a cold start, and opens Add Reading', async () => {
  const { batch, device, notification, listCompletions } = await deliverNotification({
    rule: { task: 'weigh' },
  });
  device.scheduler.respond(notification, 'done');
  await renderApp(device);
  expect(screen).toHavePathname(`/batches/${batch.id}/reading`);
  expect(listCompletions()).toHaveLength(1);
  expect(device.scheduler.delivered).toEqual([]);
});

it('completes once when Done is delivered twice', async () => {
  const { device, sendResponse, listCompletions } = await deliverNotification();
  await renderApp(device);
  await sendResponse('done');
  await sendResponse('done');
  expect(listCompletions()).toHaveLength(1);
  expect(screen.getByText(/^That reminder is no longer due/)).toBeOnTheScreen();
});

it('says that the batch is gone when it has been deleted', async () => {
  const { app, batch, device, notification } = await deliverNotification();
  await deleteBatch(app, batch.id);
  device.scheduler.respond(notification, 'open');
  await renderApp(device);
  expect(screen.getByText('This batch is gone')).toBeOnTheScreen();
});

it('holds a Done response until the app is unlocked', async () => {
  const { batch, device, sendResponse, listCompletions } = await deliverNotification({
    settings: { appLockEnabled: true },
  });
  await renderApp(device);
  device.authentication.outcome = 'pending';
  await setAppState('background');
  setNow('2027-01-12T09:00:00Z');
  await sendResponse('done');
  await setAppState('active');
  await settleApp();
  expect(listCompletions()).toEqual([]);

  await resolvePrompt(device.authentication, true);
  expect(listCompletions()).toHaveLength(1);
  expect(screen).toHavePathname(`/batches/${batch.id}`);
});
