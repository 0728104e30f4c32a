import { count, desc, eq, getTableColumns } from 'drizzle-orm';

import type { ReminderCompletion, TaskCompletion, TaskCount } from '@/lib/model';

import type { Db } from './database';
import { reminderCompletions, reminderRules } from './schema';

const taskColumns = { task: reminderRules.task, customText: reminderRules.customText };
const IS_RULE_OF_COMPLETION = eq(reminderRules.id, reminderCompletions.ruleId);

/** Newest first. */
export function listBatchCompletions(
  db: Db,
  batchId: string,
  limit: number,
): Promise<TaskCompletion[]> {
  return db
    .select({ ...getTableColumns(reminderCompletions), ...taskColumns })
    .from(reminderCompletions)
    .innerJoin(reminderRules, IS_RULE_OF_COMPLETION)
    .where(eq(reminderRules.batchId, batchId))
    .orderBy(desc(reminderCompletions.completedAt))
    .limit(limit);
}

export function countCompletionsByTask(db: Db, batchId: string): Promise<TaskCount[]> {
  return db
    .select({ ...taskColumns, completionCount: count() })
    .from(reminderCompletions)
    .innerJoin(reminderRules, IS_RULE_OF_COMPLETION)
    .where(eq(reminderRules.batchId, batchId))
    .groupBy(reminderRules.task, reminderRules.customText)
    .orderBy(desc(count()));
}

export function listRuleCompletions(db: Db, ruleId: string): Promise<ReminderCompletion[]> {
  return db.select().from(reminderCompletions).where(eq(reminderCompletions.ruleId, ruleId));
}

export async function findCompletion(
  db: Db,
  completionId: string,
): Promise<ReminderCompletion | null> {
  const isCompletion = eq(reminderCompletions.id, completionId);
  return (await db.select().from(reminderCompletions).where(isCompletion).get()) ?? null;
}

/** An occurrence that an edit made due again keeps its first completion. */
export async function insertCompletion(db: Db, completion: ReminderCompletion): Promise<void> {
  await db.insert(reminderCompletions).values(completion).onConflictDoNothing();
}

export async function deleteCompletionRow(db: Db, completionId: string): Promise<void> {
  await db.delete(reminderCompletions).where(eq(reminderCompletions.id, completionId));
}
