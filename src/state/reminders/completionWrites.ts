import { endOfDay } from 'date-fns/endOfDay';

import { getBatch } from '@/db/batches';
import type { Db } from '@/db/database';
import { deleteCompletionRow, findCompletion, insertCompletion } from '@/db/reminderCompletions';
import { findRule, listBatchRules, updateRuleRow } from '@/db/reminderRules';
import type { IsoDateTime, ReminderRule, Task } from '@/lib/model';
import { alignOccurrence, getNextOccurrence, isStaleOccurrence } from '@/lib/reminderSchedule';

import type { AppContext } from '../appContext';
import { commitWrite } from '../writes';

export interface RuleOccurrence {
  ruleId: string;
  occurrenceAt: IsoDateTime;
}

/** What Done or Skip did to one rule, which is all that Undo needs. */
export interface RuleChange {
  previousRule: ReminderRule;
  advancedRule: ReminderRule;
  /** Null after Skip. */
  completionId: string | null;
}

function getAdvancedRule(rule: ReminderRule, now: Date): ReminderRule {
  const nextOccurrence = getNextOccurrence(rule, now);
  return nextOccurrence
    ? { ...rule, nextAt: nextOccurrence.toISOString() }
    : { ...rule, active: false };
}

async function advanceRule(db: Db, rule: ReminderRule, now: Date): Promise<RuleChange> {
  const advancedRule = getAdvancedRule(rule, now);
  await updateRuleRow(db, rule.id, { nextAt: advancedRule.nextAt, active: advancedRule.active });
  return { previousRule: rule, advancedRule, completionId: null };
}

async function completeRule(app: AppContext, db: Db, rule: ReminderRule): Promise<RuleChange> {
  const now = app.services.clock.now();
  const completionId = app.services.createId();
  await insertCompletion(db, {
    id: completionId,
    ruleId: rule.id,
    occurrenceAt: rule.nextAt,
    completedAt: now.toISOString(),
  });
  return { ...(await advanceRule(db, rule, now)), completionId };
}

/** Null when the rule is deleted or inactive, or the occurrence is stale. */
async function findOpenRule(db: Db, { ruleId, occurrenceAt }: RuleOccurrence) {
  const rule = await findRule(db, ruleId);
  return rule?.active && !isStaleOccurrence(rule, occurrenceAt) ? rule : null;
}

/** Completes all of `occurrences` or none. A stale occurrence gives no change. */
export function completeReminders(
  app: AppContext,
  occurrences: RuleOccurrence[],
): Promise<RuleChange[]> {
  return commitWrite(app, ['reminders'], async (db) => {
    const changes: RuleChange[] = [];
    for (const occurrence of occurrences) {
      const rule = await findOpenRule(db, occurrence);
      if (rule) changes.push(await completeRule(app, db, rule));
    }
    return changes;
  });
}

/** Completes the batch's active rules of `task` that are due by the end of today. */
export async function completeDueRulesInTransaction(
  app: AppContext,
  db: Db,
  batchId: string,
  task: Task,
): Promise<RuleChange[]> {
  const endOfToday = endOfDay(app.services.clock.now()).toISOString();
  const changes: RuleChange[] = [];
  for (const rule of await listBatchRules(db, batchId)) {
    if (rule.active && rule.task === task && rule.nextAt <= endOfToday) {
      changes.push(await completeRule(app, db, rule));
    }
  }
  return changes;
}

/** Moves the rule to its next occurrence without logging a completion. */
export function skipReminder(app: AppContext, occurrence: RuleOccurrence): Promise<RuleChange[]> {
  return commitWrite(app, ['reminders'], async (db) => {
    const rule = await findOpenRule(db, occurrence);
    return rule ? [await advanceRule(db, rule, app.services.clock.now())] : [];
  });
}

const SCHEDULE_FIELDS = ['nextAt', 'timeOfDay', 'repeatDays', 'endsOn'] as const;

/** Leaves the schedule of a rule that has been edited or advanced again since the change. */
async function revertChange(db: Db, change: RuleChange): Promise<void> {
  const { previousRule, advancedRule, completionId } = change;
  if (completionId !== null) await deleteCompletionRow(db, completionId);
  const rule = await findRule(db, previousRule.id);
  if (!rule || SCHEDULE_FIELDS.some((field) => rule[field] !== advancedRule[field])) return;

  const { stage } = await getBatch(db, rule.batchId);
  const isPaused = rule.isPaused || stage === 'finished';
  await updateRuleRow(db, rule.id, { nextAt: previousRule.nextAt, active: !isPaused, isPaused });
}

export async function undoRuleChangesInTransaction(db: Db, changes: RuleChange[]): Promise<void> {
  for (const change of [...changes].reverse()) await revertChange(db, change);
}

export function undoRuleChanges(app: AppContext, changes: RuleChange[]): Promise<void> {
  return commitWrite(app, ['reminders'], (db) => undoRuleChangesInTransaction(db, changes));
}

/** Deletes the completion. If the rule is still where that Done left it, the task is due again. */
export function undoCompletion(app: AppContext, completionId: string): Promise<void> {
  return commitWrite(app, ['reminders'], async (db) => {
    const completion = await findCompletion(db, completionId);
    const rule = completion && (await findRule(db, completion.ruleId));
    if (!completion || !rule) return;

    const nextAt = alignOccurrence(completion.occurrenceAt, rule.timeOfDay).toISOString();
    const previousRule = { ...rule, nextAt };
    const advancedRule = getAdvancedRule(previousRule, new Date(completion.completedAt));
    await revertChange(db, { previousRule, advancedRule, completionId });
  });
}
