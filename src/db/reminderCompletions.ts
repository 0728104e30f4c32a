import { count, desc, eq, inArray, sql } from 'drizzle-orm';

import type { ReminderCompletion, TaskCount } from '@/lib/model';

import type { Db } from './database';
import { selectJsonRows } from './jsonRows';
import { reminderCompletions } from './schema';

/** Newest first. */
export function listBatchCompletions(
  db: Db,
  batchId: string,
  limit: number,
): Promise<ReminderCompletion[]> {
  return db
    .select()
    .from(reminderCompletions)
    .where(eq(reminderCompletions.batchId, batchId))
    .orderBy(desc(reminderCompletions.completedAt))
    .limit(limit);
}

export function countCompletionsByTask(db: Db, batchId: string): Promise<TaskCount[]> {
  const { task, customText } = reminderCompletions;
  return db
    .select({ task, customText, completionCount: count() })
    .from(reminderCompletions)
    .where(eq(reminderCompletions.batchId, batchId))
    .groupBy(task, customText)
    .orderBy(desc(count()));
}

export async function listRuleCompletionIds(db: Db, ruleId: string): Promise<string[]> {
  const { id } = reminderCompletions;
  const isOfRule = eq(reminderCompletions.ruleId, ruleId);
  return (await db.select({ id }).from(reminderCompletions).where(isOfRule)).map((row) => row.id);
}

export async function linkCompletions(db: Db, completionIds: string[], ruleId: string) {
  const isListed = inArray(reminderCompletions.id, completionIds);
  await db.update(reminderCompletions).set({ ruleId }).where(isListed);
}

export async function findCompletion(
  db: Db,
  completionId: string,
): Promise<ReminderCompletion | null> {
  const isCompletion = eq(reminderCompletions.id, completionId);
  return (await db.select().from(reminderCompletions).where(isCompletion).get()) ?? null;
}

/** An occurrence that an edit made due again keeps its first completion. */
export async function insertCompletions(db: Db, completions: ReminderCompletion[]): Promise<void> {
  await db.run(sql`insert into "reminderCompletions"
      ("id", "batchId", "ruleId", "task", "customText", "occurrenceAt", "completedAt")
    select value ->> 'id', value ->> 'batchId', value ->> 'ruleId', value ->> 'task',
      value ->> 'customText', value ->> 'occurrenceAt', value ->> 'completedAt'
    from ${selectJsonRows(completions)} where true
    on conflict do nothing`);
}

export async function deleteCompletionRows(db: Db, completionIds: string[]): Promise<void> {
  await db.delete(reminderCompletions).where(inArray(reminderCompletions.id, completionIds));
}
