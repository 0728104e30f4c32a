import { countResumableRules, listReminderTemplates } from './batchReminders';
import { skipReminder } from './completionWrites';
import {
  createBatchInput,
  createStageMoveInput,
  moveBatchToStage,
} from '../../../tests/support/fixtures';
import {
  completeRuleFixture,
  createBatchApp,
  createRuleFixture,
  loadRule,
} from '../../../tests/support/reminderFixtures';
import { createTestApp } from '../../../tests/support/testDevice';
import { setNow } from '../../../tests/support/time';
import { createBatch } from '../batches/batchWrites';
import { moveBatch } from '../batches/stageWrites';

it.each([
  ['a future offset', 50, 7, '2027-01-20T09:00:00.000Z'],
  ['a past offset that repeats', 1, 7, '2027-01-13T09:00:00.000Z'],
  ['a past offset that does not repeat', 1, null, '2026-12-02T09:00:00.000Z'],
])('dates a template with %s', async (_case, offsetDays, repeatDays, expectedNextAt) => {
  const { app, testDatabase } = await createTestApp({ plan: 'pro' });
  const defaultReminders = [{ task: 'turn', customText: null, offsetDays, repeatDays }];
  await createBatch(app, createBatchInput({ startedAt: '2026-12-01' }), {
    recipeId: null,
    defaultReminders,
  });
  expect(testDatabase.listRows('reminderRules')).toMatchObject([
    { nextAt: expectedNextAt, timeOfDay: '09:00', active: 1 },
  ]);
});

it('dates a template from the first completed occurrence', async () => {
  const { app, batch } = await createBatchApp();
  const { id } = await createRuleFixture(app, batch.id, { nextAt: '2026-12-03T08:00:00.000Z' });
  await completeRuleFixture(app, id);
  expect(await app.database.read((db) => listReminderTemplates(db, batch))).toEqual([
    { task: 'turn', customText: null, offsetDays: 2, repeatDays: 1 },
  ]);
});

it('starts a template at once when its batch was entered 41 days late', async () => {
  const { app, batch } = await createBatchApp();
  await createRuleFixture(app, batch.id, { nextAt: '2027-01-12T09:00:00.000Z' });
  expect(await app.database.read((db) => listReminderTemplates(db, batch))).toMatchObject([
    { offsetDays: 1 },
  ]);
});

describe('Reopen', () => {
  async function finishAndReopen(app, batchId: string, resumesReminders: boolean) {
    await moveBatchToStage(app, batchId, 'finished');
    setNow('2027-02-01T12:00:00Z');
    const ruleCount = await app.database.read((db) => countResumableRules(db, batchId, new Date()));
    await moveBatch(app, batchId, createStageMoveInput('ready', { resumesReminders }));
    return ruleCount;
  }

  it('resumes a repeating rule at its next future occurrence', async () => {
    const { app, batch } = await createBatchApp();
    const { id } = await createRuleFixture(app, batch.id, { repeatDays: 7 });
    expect(await finishAndReopen(app, batch.id, true)).toBe(1);
    expect(await loadRule(app, id)).toMatchObject({
      active: true,
      isPaused: false,
      nextAt: '2027-02-08T08:00:00.000Z',
    });
  });

  it('leaves the rules paused unless asked', async () => {
    const { app, batch } = await createBatchApp();
    const { id } = await createRuleFixture(app, batch.id);
    await finishAndReopen(app, batch.id, false);
    expect(await loadRule(app, id)).toMatchObject({ active: false, isPaused: true });
  });

  it('does not resume a rule that was completed, skipped or has passed endsOn', async () => {
    const { app, batch, testDatabase } = await createBatchApp();
    const completedRule = await createRuleFixture(app, batch.id, { repeatDays: null });
    const skippedRule = await createRuleFixture(app, batch.id, { repeatDays: null });
    await createRuleFixture(app, batch.id, { endsOn: '2027-01-20' });
    await completeRuleFixture(app, completedRule.id);
    await skipReminder(app, { ruleId: skippedRule.id, occurrenceAt: skippedRule.nextAt });
    expect(await finishAndReopen(app, batch.id, true)).toBe(0);
    expect(testDatabase.listRows('reminderRules').map(({ active }) => active)).toEqual([0, 0, 0]);
  });
});
