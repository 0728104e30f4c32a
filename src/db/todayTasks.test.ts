import { completeReminders } from '@/state/reminders/completionWrites';

import { countPendingTasks, countTasksByGroup, listGroupTasks } from './todayTasks';
import { moveBatchToStage } from '../../tests/support/fixtures';
import { createRuleFixture } from '../../tests/support/reminderFixtures';
import { DEFAULT_NOW, setNow, setTimeZone } from '../../tests/support/time';
import { createAppWithBatches } from '../../tests/support/todayFixtures';

function listDueTurns(app) {
  return app.database.read((db) =>
    listGroupTasks(db, { task: 'turn', isLater: false }, new Date(), 10),
  );
}

function completeRule(app, rule) {
  return completeReminders(app, [{ ruleId: rule.id, occurrenceAt: rule.nextAt }]);
}

it('orders due groups before later groups and omits tomorrow', async () => {
  const { app, batches } = await createAppWithBatches({ batchCount: 2, rule: { task: 'weigh' } });
  await createRuleFixture(app, batches[0].id, { nextAt: '2027-01-11T23:59:00.000Z' });
  await createRuleFixture(app, batches[0].id, { nextAt: '2027-01-12T00:00:00.000Z' });

  expect(await app.database.read((db) => countTasksByGroup(db, new Date()))).toEqual([
    { task: 'weigh', isLater: false, taskCount: 2, doneCount: 0 },
    { task: 'turn', isLater: true, taskCount: 1, doneCount: 0 },
  ]);
});

it('ends today at local midnight', async () => {
  setTimeZone('America/Los_Angeles');
  const rule = { nextAt: '2027-01-12T07:00:00.000Z' };
  const { app } = await createAppWithBatches({ batchCount: 1, rule });

  expect(await app.database.read((db) => countPendingTasks(db, new Date()))).toBe(1);
});

it('omits the tasks of a finished batch', async () => {
  const { app, batches } = await createAppWithBatches({ batchCount: 2, rule: {} });
  await moveBatchToStage(app, batches[0].id, 'finished');

  expect(await app.database.read((db) => countPendingTasks(db, new Date()))).toBe(1);
});

it('keeps the order of a group when a task is completed', async () => {
  const { app } = await createAppWithBatches({ batchCount: 2, rule: {} });
  const [firstTask] = await listDueTurns(app);
  await completeRule(app, firstTask.rule);

  expect(await listDueTurns(app)).toMatchObject([
    { batch: { name: 'Batch 01' }, completedAt: DEFAULT_NOW },
    { batch: { name: 'Batch 02' }, completedAt: null },
  ]);
});

it('takes lastCompletedAt from another rule of the same task, and omits its old row', async () => {
  const { app, batches } = await createAppWithBatches({ batchCount: 1 });
  await completeRule(app, await createRuleFixture(app, batches[0].id, { repeatDays: null }));
  setNow('2027-01-12T10:00:00Z');
  await createRuleFixture(app, batches[0].id, { nextAt: '2027-01-12T08:00:00.000Z' });

  expect(await listDueTurns(app)).toMatchObject([
    { completedAt: null, lastCompletedAt: DEFAULT_NOW },
  ]);
});
