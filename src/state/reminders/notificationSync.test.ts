import { deleteReminderRule } from './ruleWrites';
import { emitAppState } from '../../../tests/support/appState';
import { createBatchInput, moveBatchToStage } from '../../../tests/support/fixtures';
import {
  completeRuleFixture,
  createBatchApp,
  createRuleFixture,
  launchReminderSync,
  loadRule,
} from '../../../tests/support/reminderFixtures';
import { flushTasks, setNow, setTimeZone } from '../../../tests/support/time';
import { createBatch, updateBatch } from '../batches/batchWrites';
import { updateSettings } from '../settings';

async function launchWithRules(ruleCount: number, overrides = {}) {
  const testApp = await createBatchApp({ plan: 'pro' });
  const rules = [];
  for (let index = 0; index < ruleCount; index++) {
    rules.push(await createRuleFixture(testApp.app, testApp.batch.id, overrides));
  }
  const stopSync = await launchReminderSync(testApp.app);
  return { ...testApp, rules, stopSync, scheduler: testApp.device.scheduler };
}

async function returnToForeground() {
  emitAppState('active');
  await flushTasks();
}

function listPendingKeys(scheduler) {
  return scheduler.pending.map(({ ruleId, occurrenceAt }) => `${ruleId} ${occurrenceAt}`).sort();
}

describe('queue', () => {
  it('notifies again on the next day when a notification is ignored', async () => {
    const { scheduler, stopSync } = await launchWithRules(1);
    stopSync();
    expect(scheduler.fireNext().occurrenceAt).toBe('2027-01-12T08:00:00.000Z');
    expect(scheduler.fireNext().occurrenceAt).toBe('2027-01-13T08:00:00.000Z');
  });

  it('rebuilds a lost queue without duplicates over two launches', async () => {
    const { app, scheduler, stopSync } = await launchWithRules(3);
    const expectedKeys = listPendingKeys(scheduler);
    stopSync();
    scheduler.pending = [];
    (await launchReminderSync(app))();
    await launchReminderSync(app);
    expect(listPendingKeys(scheduler)).toEqual(expectedKeys);
    expect(new Set(expectedKeys).size).toBe(60);
  });

  it('schedules every rule again at launch, even when the pending list looks complete', async () => {
    const { app, scheduler, stopSync } = await launchWithRules(3);
    stopSync();
    const schedule = jest.spyOn(scheduler, 'schedule');
    await launchReminderSync(app);
    expect(schedule).toHaveBeenCalledTimes(3);
  });

  it('holds the next occurrence of 25 daily rules within 64 entries', async () => {
    const { scheduler, rules } = await launchWithRules(25);
    expect(scheduler.pending.length).toBeLessThan(64);
    expect(listPendingKeys(scheduler)).toEqual(
      expect.arrayContaining(rules.map(({ id }) => `${id} 2027-01-12T08:00:00.000Z`)),
    );
  });

  it('schedules the renewal notice at the earliest omitted occurrence', async () => {
    const { scheduler } = await launchWithRules(4);
    expect(scheduler.renewalAt).toEqual(new Date('2027-01-27T08:00:00Z'));
  });

  it('schedules no renewal notice when every occurrence fits', async () => {
    const { scheduler } = await launchWithRules(1, { endsOn: '2027-01-14' });
    expect(scheduler.pending).toHaveLength(3);
    expect(scheduler.renewalAt).toBeNull();
  });

  it('reschedules only the rule that Done changed', async () => {
    const overrides = { nextAt: '2027-01-11T20:00:00.000Z', endsOn: '2027-01-14' };
    const { app, scheduler, rules } = await launchWithRules(3, overrides);
    const schedule = jest.spyOn(scheduler, 'schedule');
    await completeRuleFixture(app, rules[1].id);
    await flushTasks();
    expect(schedule.mock.calls.map(([rule]) => rule.id)).toEqual([rules[1].id]);
  });

  it('sends as many statements after Done with 300 rules as with 70', async () => {
    const statementCounts = [];
    for (const ruleCount of [70, 300]) {
      const { app, rules, testDatabase, stopSync } = await launchWithRules(ruleCount);
      testDatabase.statements.length = 0;
      await completeRuleFixture(app, rules[0].id);
      await flushTasks();
      statementCounts.push(testDatabase.statements.length);
      stopSync();
    }
    expect(statementCounts[1]).toBe(statementCounts[0]);
  });

  it('commits Done while a scheduler call is unanswered', async () => {
    const { app, scheduler, rules } = await launchWithRules(1);
    jest.spyOn(scheduler, 'listPending').mockReturnValue(new Promise(() => {}));
    await returnToForeground();
    expect(await completeRuleFixture(app, rules[0].id)).toHaveLength(1);
  });

  it('dismisses the delivered notifications of the completed rule only', async () => {
    const { app, scheduler, rules } = await launchWithRules(2);
    setNow('2027-01-12T08:00:00Z');
    scheduler.fireNext();
    scheduler.fireNext();
    await completeRuleFixture(app, rules[0].id);
    await flushTasks();
    expect(scheduler.delivered).toMatchObject([{ ruleId: rules[1].id }]);
  });

  it('cancels the notifications of a finished batch and clears notificationId', async () => {
    const { app, batch, scheduler, rules } = await launchWithRules(1);
    const { notificationId } = await loadRule(app, rules[0].id);
    expect(notificationId).toBe(scheduler.pending[0].notificationId);
    await moveBatchToStage(app, batch.id, 'finished');
    await flushTasks();
    expect(scheduler).toMatchObject({ pending: [], renewalAt: null });
    expect(await loadRule(app, rules[0].id)).toMatchObject({ notificationId: null });
  });

  it('moves nextAt and the queue to timeOfDay in a new time zone', async () => {
    const { app, scheduler, rules } = await launchWithRules(1);
    setTimeZone('America/New_York');
    await returnToForeground();
    expect(await loadRule(app, rules[0].id)).toMatchObject({ nextAt: '2027-01-11T13:00:00.000Z' });
    expect(scheduler.pending[0].occurrenceAt).toBe('2027-01-12T13:00:00.000Z');
  });
});

describe('text', () => {
  it('follows the name of the batch', async () => {
    const { app, batch, scheduler } = await launchWithRules(1);
    await updateBatch(app, batch.id, createBatchInput({ name: 'Brie' }));
    await flushTasks();
    expect(new Set(scheduler.pending.map(({ body }) => body))).toEqual(new Set(['Brie']));
  });

  it('omits the name of the batch once the lock is on', async () => {
    const { app, scheduler } = await launchWithRules(1);
    await updateSettings(app, { appLockEnabled: true });
    await flushTasks();
    expect(scheduler.pending[0].title).toBe('Turn the wheel');
    expect(JSON.stringify(scheduler.pending)).not.toContain('Test Cheddar');
  });
});

describe('permission', () => {
  it('is requested at the first rule, which may come from a recipe', async () => {
    const { app, scheduler } = await launchWithRules(0);
    expect(scheduler.promptCount).toBe(0);
    const defaultReminders = [{ task: 'turn', customText: null, offsetDays: 0, repeatDays: 1 }];
    await createBatch(app, createBatchInput(), { recipeId: null, defaultReminders });
    await flushTasks();
    expect(scheduler.promptCount).toBe(1);
  });

  it('is requested once per launch when a refusal leaves it undetermined', async () => {
    const { app, batch, scheduler } = await launchWithRules(0);
    const request = jest.spyOn(scheduler, 'requestPermission').mockResolvedValue('undetermined');
    await createRuleFixture(app, batch.id);
    await flushTasks();
    await returnToForeground();
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('is requested only after the unlock', async () => {
    const { app, batch, scheduler } = await launchWithRules(0);
    app.lockStore.setState({ isLocked: true });
    await createRuleFixture(app, batch.id);
    await flushTasks();
    expect(scheduler.promptCount).toBe(0);
    app.lockStore.setState({ isLocked: false });
    await flushTasks();
    expect(scheduler.promptCount).toBe(1);
  });
});

describe('failure', () => {
  it('repairs a rejected cancel at the next reconciliation', async () => {
    const { app, scheduler, rules } = await launchWithRules(1);
    scheduler.isFailing = true;
    await deleteReminderRule(app, rules[0].id);
    await flushTasks();
    expect(app.reminderSyncStore.getState().hasSchedulerFailure).toBe(true);
    scheduler.isFailing = false;
    await returnToForeground();
    expect(scheduler.pending).toEqual([]);
    expect(app.reminderSyncStore.getState().hasSchedulerFailure).toBe(false);
  });

  it('schedules the other rules when one is rejected', async () => {
    const { app, batch, scheduler } = await launchWithRules(0);
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));
    await createRuleFixture(app, batch.id);
    await createRuleFixture(app, batch.id);
    await flushTasks();
    expect(scheduler.pending).toHaveLength(30);
  });

  it('stays within 64 entries when a rule cannot be shortened', async () => {
    const { app, batch, scheduler } = await launchWithRules(1);
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));
    await createRuleFixture(app, batch.id);
    await flushTasks();
    expect(scheduler.pending).toHaveLength(60);
  });
});
