import { findRule } from '@/db/reminderRules';
import type { ReminderInput } from '@/lib/reminderInput';
import { completeReminders } from '@/state/reminders/completionWrites';
import { startReminderSync } from '@/state/reminders/reminderSync';
import { saveReminderRule } from '@/state/reminders/ruleWrites';

import { createBatchFixture } from './fixtures';
import { createTestApp } from './testDevice';
import { flushTasks } from './time';

/** A daily turn that has been due since 08:00 UTC at DEFAULT_NOW. */
export function createReminderInput(overrides: Partial<ReminderInput> = {}): ReminderInput {
  return {
    task: 'turn',
    customText: null,
    nextAt: '2027-01-11T08:00:00.000Z',
    repeatDays: 1,
    endsOn: null,
    copyToCalendar: false,
    ...overrides,
  };
}

export function createRuleFixture(app, batchId: string, overrides: Partial<ReminderInput> = {}) {
  return saveReminderRule(app, batchId, createReminderInput(overrides));
}

export function loadRule(app, ruleId: string) {
  return app.database.read((db) => findRule(db, ruleId));
}

/** Taps Done on the current occurrence of the rule, and returns the changes. */
export async function completeRuleFixture(app, ruleId: string) {
  const { nextAt } = await loadRule(app, ruleId);
  return completeReminders(app, [{ ruleId, occurrenceAt: nextAt }]);
}

/** An app with one batch, "Test Cheddar". */
export async function createBatchApp(options?: Parameters<typeof createTestApp>[0]) {
  const testApp = await createTestApp(options);
  return { ...testApp, batch: await createBatchFixture(testApp.app) };
}

/** Starts the reconciliation as a launch does, and waits for its first run. */
export async function launchReminderSync(app) {
  const stopSync = startReminderSync(app);
  await flushTasks();
  return stopSync;
}
