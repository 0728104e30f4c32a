import { getBatch } from '@/db/batches';
import { queueCalendarRemoval } from '@/db/calendarRemovals';
import type { Db } from '@/db/database';
import { linkCompletions, listRuleCompletionIds } from '@/db/reminderCompletions';
import { deleteRuleRow, findRule, insertRule, updateRuleRow } from '@/db/reminderRules';
import { t } from '@/i18n';
import { toLocalDate } from '@/lib/dates';
import { parseInput, requireRecord, ValidationError } from '@/lib/errors';
import type { ReminderRule } from '@/lib/model';
import { type ReminderInput, reminderSchema } from '@/lib/reminderInput';
import { alignOccurrence, createOccurrence, toTimeOfDay } from '@/lib/reminderSchedule';

import type { AppContext } from '../appContext';
import { commitWrite } from '../writes';

/** An unchanged `nextAt` keeps the stored time, from which it differs in a skipped hour. */
function getRuleTime(nextAt: string, storedRule: ReminderRule | null) {
  if (storedRule?.nextAt === nextAt) return { nextAt, timeOfDay: storedRule.timeOfDay };
  const timeOfDay = toTimeOfDay(new Date(nextAt));
  return { nextAt: createOccurrence(toLocalDate(nextAt), timeOfDay).toISOString(), timeOfDay };
}

/** The calendar reconciliation then removes the old event, and creates one if the rule needs it. */
export async function updateRuleAndResetEvent(
  db: Db,
  rule: ReminderRule,
  changes: Partial<ReminderRule>,
): Promise<void> {
  await queueCalendarRemoval(db, rule);
  await updateRuleRow(db, rule.id, { ...changes, calendarEventId: null });
}

/**
 * Adds a rule, or replaces the one with `ruleId`. A saved rule is always active. An edit without
 * `nextAt` keeps the stored time, which Done may have advanced while the form was open.
 */
export function saveReminderRule(
  app: AppContext,
  batchId: string,
  input: Omit<ReminderInput, 'nextAt'> & Partial<Pick<ReminderInput, 'nextAt'>>,
  ruleId?: string,
): Promise<ReminderRule> {
  return commitWrite(app, ['reminders'], async (db) => {
    if ((await getBatch(db, batchId)).stage === 'finished') {
      throw new ValidationError({ nextAt: t('reminders.validation.batchFinished') });
    }
    const storedRule = ruleId ? requireRecord(await findRule(db, ruleId), 'rule', ruleId) : null;
    const nextAt = input.nextAt ?? storedRule?.nextAt ?? '';
    const values = parseInput(reminderSchema, { ...input, nextAt });
    const rule: ReminderRule = {
      ...values,
      ...getRuleTime(values.nextAt, storedRule),
      id: storedRule?.id ?? app.services.createId(),
      batchId: storedRule?.batchId ?? batchId,
      notificationId: storedRule?.notificationId ?? null,
      calendarEventId: null,
      active: true,
      isPaused: false,
    };
    await (storedRule ? updateRuleAndResetEvent(db, storedRule, rule) : insertRule(db, rule));
    return rule;
  });
}

interface DeletedRule {
  rule: ReminderRule;
  completionIds: string[];
}

/** The completions of the rule stay in the journal. Returns what restoreReminderRule needs. */
export function deleteReminderRule(app: AppContext, ruleId: string): Promise<DeletedRule> {
  return commitWrite(app, ['reminders'], async (db) => {
    const rule = requireRecord(await findRule(db, ruleId), 'rule', ruleId);
    const completionIds = await listRuleCompletionIds(db, ruleId);
    await queueCalendarRemoval(db, rule);
    await deleteRuleRow(db, ruleId);
    return { rule, completionIds };
  });
}

/** Undoes deleteReminderRule. The rule comes back paused when its batch has been finished since. */
export function restoreReminderRule(
  app: AppContext,
  { rule, completionIds }: DeletedRule,
): Promise<void> {
  return commitWrite(app, ['reminders'], async (db) => {
    const isFinished = (await getBatch(db, rule.batchId)).stage === 'finished';
    await insertRule(db, {
      ...rule,
      active: rule.active && !isFinished,
      isPaused: rule.isPaused || (rule.active && isFinished),
      notificationId: null,
      calendarEventId: null,
    });
    await linkCompletions(db, completionIds, rule.id);
  });
}

/** Moves `nextAt` of each rule to its `timeOfDay` in the current time zone. */
export function alignRules(app: AppContext, ruleIds: string[]): Promise<void> {
  return commitWrite(app, ['reminders'], async (db) => {
    for (const ruleId of ruleIds) {
      const rule = await findRule(db, ruleId);
      if (!rule) continue;
      const nextAt = alignOccurrence(rule.nextAt, rule.timeOfDay).toISOString();
      await updateRuleAndResetEvent(db, rule, { nextAt });
    }
  });
}
