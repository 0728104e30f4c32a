import {
  completeDueRulesInTransaction,
  completeReminders,
  skipReminder,
  undoCompletion,
  undoRuleChanges,
} from './completionWrites';
import { deleteReminderRule, saveReminderRule } from './ruleWrites';
import { moveBatchToStage } from '../../../tests/support/fixtures';
import {
  completeRuleFixture,
  createBatchApp,
  createReminderInput,
  createRuleFixture,
  loadRule,
} from '../../../tests/support/reminderFixtures';

const TOMORROW_AT = '2027-01-12T08:00:00.000Z';

async function createRuleApp(overrides = {}) {
  const testApp = await createBatchApp();
  const rule = await createRuleFixture(testApp.app, testApp.batch.id, overrides);
  return {
    ...testApp,
    rule,
    occurrence: { ruleId: rule.id, occurrenceAt: rule.nextAt },
    listCompletions: () => testApp.testDatabase.listRows('reminderCompletions'),
  };
}

describe('Done', () => {
  it('logs one completion for a rule that is several occurrences overdue', async () => {
    const { app, rule, listCompletions } = await createRuleApp({
      nextAt: '2027-01-05T08:00:00.000Z',
    });
    await completeReminders(app, [{ ruleId: rule.id, occurrenceAt: '2027-01-11T08:00:00.000Z' }]);
    expect(listCompletions()).toMatchObject([{ completedAt: new Date().toISOString() }]);
    expect(await loadRule(app, rule.id)).toMatchObject({ nextAt: TOMORROW_AT });
  });

  it('deactivates a rule that does not repeat', async () => {
    const { app, rule } = await createRuleApp({ repeatDays: null });
    await completeRuleFixture(app, rule.id);
    expect(await loadRule(app, rule.id)).toMatchObject({ active: false, isPaused: false });
  });

  it.each([1, null])('ignores a duplicate response when repeatDays is %s', async (repeatDays) => {
    const { app, occurrence, testDatabase } = await createRuleApp({ repeatDays });
    await completeReminders(app, [occurrence]);
    const expectedTables = testDatabase.dumpTables();
    expect(await completeReminders(app, [occurrence])).toEqual([]);
    expect(testDatabase.dumpTables()).toEqual(expectedTables);
  });

  it('advances a rule that an edit moved back to a completed occurrence', async () => {
    const { app, batch, rule } = await createRuleApp();
    await completeRuleFixture(app, rule.id);
    await saveReminderRule(app, batch.id, createReminderInput(), rule.id);
    await completeRuleFixture(app, rule.id);
    expect(await loadRule(app, rule.id)).toMatchObject({ nextAt: TOMORROW_AT });
  });

  it('completes no occurrence when one of several fails', async () => {
    const { app, batch, occurrence, testDatabase } = await createRuleApp();
    const { id, nextAt } = await createRuleFixture(app, batch.id);
    const expectedTables = testDatabase.dumpTables();
    testDatabase.failStatements(/^update/);
    await expect(
      completeReminders(app, [occurrence, { ruleId: id, occurrenceAt: nextAt }]),
    ).rejects.toThrow();
    expect(testDatabase.dumpTables()).toEqual(expectedTables);
  });

  it('completes by task only the rules that are due by the end of today', async () => {
    const { app, batch } = await createRuleApp();
    const nextAt = '2027-01-11T23:00:00.000Z';
    const tonightRule = await createRuleFixture(app, batch.id, { task: 'weigh', nextAt });
    await createRuleFixture(app, batch.id, { task: 'weigh', nextAt: TOMORROW_AT });
    const changes = await app.database.runTransaction((db) =>
      completeDueRulesInTransaction(app, db, [batch.id], 'weigh'),
    );
    expect(changes).toMatchObject([{ previousRule: { id: tonightRule.id } }]);
  });
});

it('skips to the next occurrence without a completion', async () => {
  const { app, rule, occurrence, listCompletions } = await createRuleApp();
  await skipReminder(app, occurrence);
  expect(await loadRule(app, rule.id)).toMatchObject({ nextAt: TOMORROW_AT });
  expect(listCompletions()).toEqual([]);
});

describe.each([
  ['undoRuleChanges', undoRuleChanges],
  ['undoCompletion', (app, [change]) => undoCompletion(app, change.completionId)],
])('%s', (_name, undoDone) => {
  it.each([1, null])('restores every row when repeatDays is %s', async (repeatDays) => {
    const nextAt = '2027-01-05T08:00:00.000Z';
    const { app, rule, testDatabase } = await createRuleApp({ repeatDays, nextAt });
    const expectedTables = testDatabase.dumpTables();
    await undoDone(app, await completeRuleFixture(app, rule.id));
    expect(testDatabase.dumpTables()).toEqual(expectedTables);
  });

  it('keeps a later edit', async () => {
    const { app, batch, rule } = await createRuleApp();
    const changes = await completeRuleFixture(app, rule.id);
    const nextAt = '2027-01-20T08:00:00.000Z';
    await saveReminderRule(app, batch.id, createReminderInput({ nextAt }), rule.id);
    await undoDone(app, changes);
    expect(await loadRule(app, rule.id)).toMatchObject({ nextAt });
  });

  it.each([1, null])(
    'leaves the rule of a finished batch paused (repeatDays %s)',
    async (repeatDays) => {
      const { app, batch, rule } = await createRuleApp({ repeatDays });
      const changes = await completeRuleFixture(app, rule.id);
      await moveBatchToStage(app, batch.id, 'finished');
      await undoDone(app, changes);
      expect(await loadRule(app, rule.id)).toMatchObject({ active: false, isPaused: true });
    },
  );
});

describe('an overdue evening task that is completed by task', () => {
  async function completeByTask() {
    const ruleApp = await createRuleApp({ task: 'weigh', nextAt: '2027-01-10T20:00:00.000Z' });
    const { app, batch } = ruleApp;
    const [{ completionId }] = await app.database.runTransaction((db) =>
      completeDueRulesInTransaction(app, db, [batch.id], 'weigh'),
    );
    return { ...ruleApp, completionId };
  }

  it('is not due again the same evening', async () => {
    const { app, rule } = await completeByTask();
    expect(await loadRule(app, rule.id)).toMatchObject({ nextAt: '2027-01-12T20:00:00.000Z' });
  });

  it('is overdue again after undoCompletion', async () => {
    const { app, rule, completionId } = await completeByTask();
    await undoCompletion(app, completionId);
    expect(await loadRule(app, rule.id)).toMatchObject({ nextAt: rule.nextAt });
  });
});

it('keeps the task of a completion when its rule gets another task', async () => {
  const { app, batch, rule, listCompletions } = await createRuleApp();
  await completeRuleFixture(app, rule.id);
  await saveReminderRule(app, batch.id, createReminderInput({ task: 'wash_rind' }), rule.id);
  expect(listCompletions()).toMatchObject([{ task: 'turn' }]);
});

it('keeps a completion when its rule is deleted', async () => {
  const { app, batch, rule, listCompletions } = await createRuleApp();
  await completeRuleFixture(app, rule.id);
  await deleteReminderRule(app, rule.id);
  expect(listCompletions()).toMatchObject([{ batchId: batch.id, ruleId: null, task: 'turn' }]);
});
