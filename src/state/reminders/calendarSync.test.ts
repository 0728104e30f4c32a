import { deleteReminderRule, saveReminderRule } from './ruleWrites';
import { emitAppState } from '../../../tests/support/appState';
import { createBatchInput, moveBatchToStage } from '../../../tests/support/fixtures';
import {
  completeRuleFixture,
  createBatchApp,
  createReminderInput,
  createRuleFixture,
  launchReminderSync,
} from '../../../tests/support/reminderFixtures';
import { flushTasks } from '../../../tests/support/time';
import { updateBatch } from '../batches/batchWrites';

async function createCopiedRule({ calendarState = {}, settings = {} } = {}) {
  const testApp = await createBatchApp({ settings });
  const { app, batch, device } = testApp;
  const calendar = Object.assign(device.calendar, { permission: 'granted' }, calendarState);
  const rule = await createRuleFixture(app, batch.id, { copyToCalendar: true });
  await launchReminderSync(app);

  async function editRule(overrides) {
    const input = createReminderInput({ copyToCalendar: true, ...overrides });
    await saveReminderRule(app, batch.id, input, rule.id);
    await flushTasks();
  }
  const getFailure = () => app.reminderSyncStore.getState().calendarFailure;
  return { ...testApp, calendar, rule, editRule, getFailure };
}

async function returnToForeground() {
  emitAppState('active');
  await flushTasks();
}

it.each([
  [null, 'home'],
  ['family', 'family'],
  ['deleted', 'home'],
])('creates one event when calendarId is %s, in calendar %s', async (calendarId, expectedId) => {
  const { calendar } = await createCopiedRule({ settings: { calendarId } });
  await returnToForeground();
  expect(calendar.events).toMatchObject([
    { calendarId: expectedId, title: 'Turn the wheel: Test Cheddar', repeatDays: 1 },
  ]);
});

it('replaces the event after an edit', async () => {
  const { calendar, editRule } = await createCopiedRule();
  await editRule({ repeatDays: 3, endsOn: '2027-02-01' });
  expect(calendar.events).toMatchObject([{ repeatDays: 3, endsOn: '2027-02-01' }]);
});

it('replaces the event after the batch is renamed', async () => {
  const { app, batch, calendar } = await createCopiedRule();
  await updateBatch(app, batch.id, createBatchInput({ name: 'Brie' }));
  await flushTasks();
  expect(calendar.events).toMatchObject([{ title: 'Turn the wheel: Brie' }]);
});

it('keeps the event after Done', async () => {
  const { app, calendar, rule } = await createCopiedRule();
  await completeRuleFixture(app, rule.id);
  await flushTasks();
  expect(calendar.events).toMatchObject([{ id: 'event-1' }]);
});

it.each([
  ['the copy is turned off', ({ editRule }) => editRule({ copyToCalendar: false })],
  ['the rule is deleted', ({ app, rule }) => deleteReminderRule(app, rule.id)],
  ['the batch is finished', ({ app, batch }) => moveBatchToStage(app, batch.id, 'finished')],
])('removes the event when %s', async (_case, runWrite) => {
  const context = await createCopiedRule();
  await runWrite(context);
  await flushTasks();
  expect(context.calendar.events).toEqual([]);
  expect(context.testDatabase.listRows('calendarRemovals')).toEqual([]);
});

it('does not recreate an event that the user removed', async () => {
  const { calendar } = await createCopiedRule();
  calendar.events = [];
  await returnToForeground();
  expect(calendar.events).toEqual([]);
});

it('removes an event whose rule is deleted while the event is being created', async () => {
  const { app, calendar, rule, editRule } = await createCopiedRule();
  const { createEvent } = calendar;
  calendar.createEvent = async (calendarId, event) => {
    await deleteReminderRule(app, rule.id);
    return createEvent(calendarId, event);
  };
  await editRule({ repeatDays: 2 });
  await jest.runOnlyPendingTimersAsync();
  expect(calendar.events).toEqual([]);
});

it.each([
  ['rejected', { isFailing: true }],
  ['denied', { permission: 'denied' }],
  ['noCalendar', { calendars: [] }],
])('reports "%s", and creates the event once it can', async (expectedFailure, calendarState) => {
  const { calendar, getFailure } = await createCopiedRule({ calendarState });
  expect(getFailure()).toBe(expectedFailure);
  const calendars = [{ id: 'work', title: 'Work', accountName: 'Work', isDefault: false }];
  Object.assign(calendar, { isFailing: false, permission: 'granted', calendars });
  await returnToForeground();
  expect(calendar.events).toMatchObject([{ calendarId: 'work' }]);
  expect(getFailure()).toBeNull();
});

it.each([
  ['rejected', { isFailing: true }],
  [null, { permission: 'denied' }],
])('keeps a removal queued, with failure %s, until it succeeds', async (expectedFailure, state) => {
  const { app, calendar, rule, getFailure } = await createCopiedRule();
  Object.assign(calendar, state);
  await deleteReminderRule(app, rule.id);
  await flushTasks();
  expect(getFailure()).toBe(expectedFailure);
  Object.assign(calendar, { isFailing: false, permission: 'granted' });
  await returnToForeground();
  expect(calendar.events).toEqual([]);
});
