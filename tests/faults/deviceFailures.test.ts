import { startBackgroundTasks } from '@/state/backgroundTasks';
import { deleteBatch } from '@/state/batches/batchWrites';

import { expectInvariants } from './invariants';
import { emitAppState } from '../support/appState';
import { createBatchFixture } from '../support/fixtures';
import { completeRuleFixture, createRuleFixture } from '../support/reminderFixtures';
import { createTestApp } from '../support/testDevice';
import { settleBackgroundTasks } from '../support/time';

const isSchedulerFailureShown = (app) => app.reminderSyncStore.getState().hasSchedulerFailure;
const isCalendarFailureShown = (app) => app.reminderSyncStore.getState().calendarFailure !== null;
const isWidgetFailureShown = (app) => app.widgetSyncStore.getState().hasFailure;

/** Writes that between them need every call of the scheduler, the calendar and the widgets. */
async function runWritesWithFailure(serviceName: string, methodName: string) {
  const { app, device, testDatabase } = await createTestApp({ plan: 'pro' });
  device.calendar.permission = 'granted';
  const deletedBatch = await createBatchFixture(app, { stage: 'aging' });
  const keptBatch = await createBatchFixture(app, { stage: 'aging' });
  await createRuleFixture(app, deletedBatch.id, { copyToCalendar: true });
  startBackgroundTasks(app);
  await settleBackgroundTasks();
  device.scheduler.fireNext();

  const failingMethod = jest.spyOn(device[serviceName], methodName);
  failingMethod.mockRejectedValue(new Error(`Injected failure of ${methodName}`));
  await deleteBatch(app, deletedBatch.id);
  const rule = await createRuleFixture(app, keptBatch.id, { copyToCalendar: true });
  await completeRuleFixture(app, rule.id);
  await settleBackgroundTasks();
  return { app, device, testDatabase, failingMethod };
}

describe.each([
  ['scheduler', 'permissionStatus', isSchedulerFailureShown],
  ['scheduler', 'listPending', isSchedulerFailureShown],
  ['scheduler', 'schedule', isSchedulerFailureShown],
  ['scheduler', 'cancel', isSchedulerFailureShown],
  ['scheduler', 'scheduleRenewalNotice', isSchedulerFailureShown],
  ['scheduler', 'listDelivered', isSchedulerFailureShown],
  ['scheduler', 'dismiss', isSchedulerFailureShown],
  ['calendar', 'hasPermission', isCalendarFailureShown],
  ['calendar', 'listWritableCalendars', isCalendarFailureShown],
  ['calendar', 'createEvent', isCalendarFailureShown],
  ['calendar', 'removeEvent', isCalendarFailureShown],
  ['widgets', 'publish', isWidgetFailureShown],
])('when %s.%s rejects', (serviceName, methodName, isFailureShown) => {
  it('keeps the committed writes', async () => {
    const { testDatabase } = await runWritesWithFailure(serviceName, methodName);

    expect(testDatabase.dumpTables()).toMatchObject({
      batches: [{}],
      reminderRules: [{ active: 1 }],
      reminderCompletions: [{}],
    });
  });

  it('tells the user', async () => {
    const { app } = await runWritesWithFailure(serviceName, methodName);

    expect(isFailureShown(app)).toBe(true);
  });

  it('repairs the device at the next foreground', async () => {
    const { app, device, failingMethod } = await runWritesWithFailure(serviceName, methodName);

    failingMethod.mockRestore();
    emitAppState('active');
    await settleBackgroundTasks();

    await expectInvariants(app, device);
  });
});
