import { findRule } from '@/db/reminderRules';
import type { ReminderInput } from '@/lib/reminderInput';
import { saveReminderRule } from '@/state/reminders/ruleWrites';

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
