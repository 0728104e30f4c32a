import { endOfDay } from 'date-fns/endOfDay';

import type { Db } from '@/db/database';
import { deleteCompletionRows, findCompletion, insertCompletions } from '@/db/reminderCompletions';
import {
  findRule,
  listDueRules,
  listNamedRules,
  type NamedRule,
  updateRuleStates,
} from '@/db/reminderRules';
import type { IsoDateTime, ReminderRule, Task } from '@/lib/model';
import { alignOccurrence, getNextOccurrence, isStaleOccurrence } from '@/lib/reminderSchedule';

import type { AppContext } from '../appContext';
import { commitWrite } from '../writes';

// Each use case here takes the same number of statements for one rule as for a thousand.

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

function getAdvancedRule(rule: ReminderRule, after: Date): ReminderRule {
  const nextOccurrence = getNextOccurrence(rule, after);
  return nextOccurrence
    ? { ...rule, nextAt: nextOccurrence.toISOString() }
    : { ...rule, active: false };
}

/** Logs a completion for each rule, and moves it to its first occurrence later than `after`. */
async function completeRules(app: AppContext, db: Db, rules: ReminderRule[], after: Date) {
  if (rules.length === 0) return [];
  const completedAt = app.services.clock.now().toISOString();
  const changes = rules.map((rule) => ({
    previousRule: rule,
    advancedRule: getAdvancedRule(rule, after),
    completionId: app.services.createId(),
  }));
  await insertCompletions(
    db,
    changes.map(({ completionId, previousRule: { id, batchId, task, customText, nextAt } }) => ({
      id: completionId,
      batchId,
      ruleId: id,
      task,
      customText,
      occurrenceAt: nextAt,
      completedAt,
    })),
  );
  await updateRuleStates(
    db,
    changes.map(({ advancedRule }) => advancedRule),
  );
  return changes;
}

/** Leaves out the rules that are deleted or inactive, and those whose occurrence is stale. */
async function listOpenRules(db: Db, occurrences: RuleOccurrence[]): Promise<NamedRule[]> {
  const times = new Map(occurrences.map(({ ruleId, occurrenceAt }) => [ruleId, occurrenceAt]));
  return (await listNamedRules(db, [...times.keys()])).filter(
    (rule) => rule.active && !isStaleOccurrence(rule, times.get(rule.id) ?? rule.nextAt),
  );
}

/** Completes all of `occurrences` or none. A stale occurrence gives no change. */
export function completeReminders(
  app: AppContext,
  occurrences: RuleOccurrence[],
): Promise<RuleChange[]> {
  return commitWrite(app, ['reminders'], async (db) =>
    completeRules(app, db, await listOpenRules(db, occurrences), app.services.clock.now()),
  );
}

/** Completes `task` of the batches for the whole of today, overdue and later occurrences alike. */
export async function completeDueRulesInTransaction(
  app: AppContext,
  db: Db,
  batchIds: string[],
  task: Task,
): Promise<RuleChange[]> {
  const endOfToday = endOfDay(app.services.clock.now());
  return completeRules(app, db, await listDueRules(db, batchIds, task, endOfToday), endOfToday);
}

/** Moves the rule to its next occurrence without logging a completion. */
export function skipReminder(app: AppContext, occurrence: RuleOccurrence): Promise<RuleChange[]> {
  return commitWrite(app, ['reminders'], async (db) => {
    const [rule] = await listOpenRules(db, [occurrence]);
    if (!rule) return [];
    const advancedRule = getAdvancedRule(rule, app.services.clock.now());
    await updateRuleStates(db, [advancedRule]);
    return [{ previousRule: rule, advancedRule, completionId: null }];
  });
}

const SCHEDULE_FIELDS = ['nextAt', 'timeOfDay', 'repeatDays', 'endsOn'] as const;

/** Leaves the schedule of a rule that has been edited or advanced again since its change. */
export async function undoRuleChangesInTransaction(db: Db, changes: RuleChange[]): Promise<void> {
  await deleteCompletionRows(
    db,
    changes.flatMap(({ completionId }) => completionId ?? []),
  );
  const changesByRuleId = new Map(changes.map((change) => [change.previousRule.id, change]));
  const revertedRules = (await listNamedRules(db, [...changesByRuleId.keys()])).flatMap((rule) => {
    const change = changesByRuleId.get(rule.id);
    if (!change || SCHEDULE_FIELDS.some((field) => rule[field] !== change.advancedRule[field])) {
      return [];
    }
    const isPaused = rule.isPaused || rule.batchStage === 'finished';
    return { ...rule, nextAt: change.previousRule.nextAt, active: !isPaused, isPaused };
  });
  await updateRuleStates(db, revertedRules);
}

export function undoRuleChanges(app: AppContext, changes: RuleChange[]): Promise<void> {
  return commitWrite(app, ['reminders'], (db) => undoRuleChangesInTransaction(db, changes));
}

/** Deletes the completion. If the rule is still where that Done left it, the task is due again. */
export function undoCompletion(app: AppContext, completionId: string): Promise<void> {
  return commitWrite(app, ['reminders'], async (db) => {
    const completion = await findCompletion(db, completionId);
    const rule = completion?.ruleId && (await findRule(db, completion.ruleId));
    if (!completion || !rule) return;

    const nextAt = alignOccurrence(completion.occurrenceAt, rule.timeOfDay).toISOString();
    const previousRule = { ...rule, nextAt };
    const completedAt = new Date(completion.completedAt);
    const ruleAfterDone = getAdvancedRule(previousRule, completedAt);
    // Weigh in and Log climate advance a rule past the end of the day.
    const advancedRule =
      ruleAfterDone.nextAt === rule.nextAt
        ? ruleAfterDone
        : getAdvancedRule(previousRule, endOfDay(completedAt));
    await undoRuleChangesInTransaction(db, [{ previousRule, advancedRule, completionId }]);
  });
}
