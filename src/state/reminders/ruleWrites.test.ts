import { deleteReminderRule, restoreReminderRule, saveReminderRule } from './ruleWrites';
import { moveBatchToStage } from '../../../tests/support/fixtures';
import {
  completeRuleFixture,
  createBatchApp,
  createRuleFixture,
  loadRule,
} from '../../../tests/support/reminderFixtures';
import { setNow, setTimeZone } from '../../../tests/support/time';

it('stores the local timeOfDay, and nextAt without seconds', async () => {
  setTimeZone('Asia/Kolkata');
  const { app, batch } = await createBatchApp();
  const rule = await createRuleFixture(app, batch.id, { nextAt: '2027-01-12T03:00:42.500Z' });
  expect(rule).toMatchObject({ nextAt: '2027-01-12T03:00:00.000Z', timeOfDay: '08:30' });
});

it('keeps timeOfDay through an edit on the day that skips it', async () => {
  setTimeZone('America/New_York');
  setNow('2027-03-13T09:00');
  const { app, batch } = await createBatchApp();
  const nextAt = new Date('2027-03-13T02:30').toISOString();
  const { id } = await createRuleFixture(app, batch.id, { nextAt });
  await completeRuleFixture(app, id);
  const input = { ...(await loadRule(app, id)), task: 'weigh' };
  expect(await saveReminderRule(app, batch.id, input, id)).toMatchObject({ timeOfDay: '02:30' });
});

it('refuses a rule for a finished batch', async () => {
  const { app, batch } = await createBatchApp();
  await moveBatchToStage(app, batch.id, 'finished');
  await expect(createRuleFixture(app, batch.id)).rejects.toMatchObject({
    fieldErrors: { nextAt: 'This batch is finished. Reopen it to use reminders' },
  });
});

it('restores a deleted rule with its completions', async () => {
  const { app, batch, testDatabase } = await createBatchApp();
  const { id } = await createRuleFixture(app, batch.id);
  await completeRuleFixture(app, id);
  const expectedTables = testDatabase.dumpTables();
  await restoreReminderRule(app, await deleteReminderRule(app, id));
  expect(testDatabase.dumpTables()).toEqual(expectedTables);
});

it('restores a rule as paused when its batch has been finished', async () => {
  const { app, batch } = await createBatchApp();
  const { id } = await createRuleFixture(app, batch.id);
  const deletedRule = await deleteReminderRule(app, id);
  await moveBatchToStage(app, batch.id, 'finished');
  await restoreReminderRule(app, deletedRule);
  expect(await loadRule(app, id)).toMatchObject({ active: false, isPaused: true });
});
