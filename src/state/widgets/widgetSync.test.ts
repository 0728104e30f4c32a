import { startWidgetSync } from './widgetSync';
import { emitAppState } from '../../../tests/support/appState';
import {
  createBatchFixture,
  createReadingFixture,
  moveBatchToStage,
} from '../../../tests/support/fixtures';
import { createRuleFixture } from '../../../tests/support/reminderFixtures';
import { createTestApp } from '../../../tests/support/testDevice';
import { flushTasks, setTimeZone } from '../../../tests/support/time';
import { updatePreferences, updateSettings } from '../settings';

async function startSync(plan = 'pro') {
  const { app, device } = await createTestApp({ plan });
  const batch = await createBatchFixture(app, { stage: 'aging', initialWeightG: 2000 });
  const stopSync = startWidgetSync(app);
  await flushTasks();
  async function getContent() {
    await flushTasks();
    return device.widgets.snapshot[0].content;
  }
  const getRow = async () => (await getContent()).rows[0];
  return { app, widgets: device.widgets, batchId: batch.id, stopSync, getContent, getRow };
}

it('publishes at launch', async () => {
  const { getRow } = await startSync();
  expect((await getRow()).name).toBe('Test Cheddar');
});

it('publishes after a reading', async () => {
  const { app, batchId, getRow } = await startSync();
  await createReadingFixture(app, batchId, { weightG: 1800 });
  expect((await getRow()).lossText).toBe('10.0%');
});

it('publishes after a reminder change', async () => {
  const { app, batchId, getRow } = await startSync();
  await createRuleFixture(app, batchId, { nextAt: '2027-01-12T08:00:00.000Z' });
  expect((await getRow()).taskText).toBe('Turn the wheel · Tomorrow, 08:00');
});

it('publishes after a stage move', async () => {
  const { app, batchId, getContent } = await startSync();
  await moveBatchToStage(app, batchId, 'ready');
  expect((await getContent()).message).toBe('No batches aging');
});

it('publishes after a unit change', async () => {
  const { app, widgets } = await startSync();
  widgets.snapshot = null;
  await updateSettings(app, { weightUnit: 'oz' });
  await flushTasks();
  expect(widgets.snapshot).not.toBeNull();
});

it('shows the batches after a purchase', async () => {
  const { app, getContent } = await startSync('free');
  updatePreferences(app, { entitlement: 'lifetime' });
  expect((await getContent()).rows).toHaveLength(1);
});

it('removes the batches when the plan lapses', async () => {
  const { app, getContent } = await startSync();
  updatePreferences(app, { entitlement: 'free' });
  expect(await getContent()).toMatchObject({ message: 'Upgrade to show batches', rows: [] });
});

it('follows a change of time zone on returning to the foreground', async () => {
  const { app, batchId, getRow } = await startSync();
  await createRuleFixture(app, batchId, { nextAt: '2027-01-12T08:00:00.000Z' });
  await flushTasks();
  setTimeZone('Europe/Paris');
  emitAppState('active');
  expect((await getRow()).dueText).toBe('Tomorrow, 09:00');
});

it('keeps a write whose publication fails, and publishes it on the next foreground', async () => {
  const { app, widgets, batchId, getRow } = await startSync();
  widgets.outcome = 'reject';
  await createReadingFixture(app, batchId, { weightG: 1800 });
  expect((await getRow()).lossText).toBe('—');

  widgets.outcome = 'succeed';
  emitAppState('active');
  expect((await getRow()).lossText).toBe('10.0%');
});

it('publishes nothing once it is stopped', async () => {
  const { app, batchId, stopSync, getRow } = await startSync();
  stopSync();
  await createReadingFixture(app, batchId, { weightG: 1800 });
  expect((await getRow()).lossText).toBe('—');
});
