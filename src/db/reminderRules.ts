import { and, desc, eq, getTableColumns, inArray, isNull, lte, sql } from 'drizzle-orm';

import type { IsoDateTime, ReminderRule, Stage, Task } from '@/lib/model';
import type { RuleSchedule, RuleWithHistory } from '@/lib/reminderSchedule';

import type { Db } from './database';
import { selectJsonRows } from './jsonRows';
import { batches, reminderRules } from './schema';

const ruleColumns = getTableColumns(reminderRules);
const IS_ACTIVE = eq(reminderRules.active, true);

export async function findRule(db: Db, ruleId: string): Promise<ReminderRule | null> {
  return (await db.select().from(reminderRules).where(eq(reminderRules.id, ruleId)).get()) ?? null;
}

function selectCompletionTime(aggregate: string) {
  return sql<IsoDateTime | null>`(select ${sql.raw(aggregate)} from "reminderCompletions"
    where "ruleId" = "reminderRules"."id")`;
}

/** Active rules first. Within a group the order is that of creation, so that Done moves no card. */
export function listBatchRules(db: Db, batchId: string): Promise<RuleWithHistory[]> {
  return db
    .select({
      ...ruleColumns,
      firstOccurrenceAt: selectCompletionTime('min("occurrenceAt")'),
      lastCompletedAt: selectCompletionTime('max("completedAt")'),
    })
    .from(reminderRules)
    .where(eq(reminderRules.batchId, batchId))
    .orderBy(desc(reminderRules.active), sql`rowid`);
}

export type ActiveSchedule = RuleSchedule & { id: string };

/** Reads every active rule, so it takes only the columns that occurrences depend on. */
export function listActiveSchedules(db: Db): Promise<ActiveSchedule[]> {
  const { id, nextAt, timeOfDay, repeatDays, endsOn } = ruleColumns;
  return db
    .select({ id, nextAt, timeOfDay, repeatDays, endsOn })
    .from(reminderRules)
    .where(IS_ACTIVE);
}

export type NamedRule = ReminderRule & { batchName: string; batchStage: Stage };

function selectNamedRules(db: Db) {
  return db
    .select({ ...ruleColumns, batchName: batches.name, batchStage: batches.stage })
    .from(reminderRules)
    .innerJoin(batches, eq(batches.id, reminderRules.batchId));
}

export function listNamedRules(db: Db, ruleIds: string[]): Promise<NamedRule[]> {
  return selectNamedRules(db).where(inArray(reminderRules.id, ruleIds));
}

export function listRulesWithoutEvent(db: Db): Promise<NamedRule[]> {
  const { copyToCalendar, calendarEventId } = ruleColumns;
  return selectNamedRules(db).where(
    and(IS_ACTIVE, eq(copyToCalendar, true), isNull(calendarEventId)),
  );
}

export function listDueRules(
  db: Db,
  batchIds: string[],
  task: Task,
  until: Date,
): Promise<ReminderRule[]> {
  return db
    .select()
    .from(reminderRules)
    .where(
      and(
        inArray(ruleColumns.batchId, batchIds),
        IS_ACTIVE,
        eq(ruleColumns.task, task),
        lte(ruleColumns.nextAt, until.toISOString()),
      ),
    );
}

/** Stores `nextAt`, `active` and `isPaused` of each rule. */
export async function updateRuleStates(db: Db, rules: ReminderRule[]): Promise<void> {
  const states = rules.map(({ id, nextAt, active, isPaused }) => ({
    id,
    nextAt,
    active,
    isPaused,
  }));
  await db.run(sql`update "reminderRules"
    set "nextAt" = value ->> 'nextAt', "active" = value ->> 'active', "isPaused" = value ->> 'isPaused'
    from ${selectJsonRows(states)} where "reminderRules"."id" = value ->> 'id'`);
}

export async function insertRule(db: Db, rule: ReminderRule): Promise<void> {
  await db.insert(reminderRules).values(rule);
}

export async function updateRuleRow(
  db: Db,
  ruleId: string,
  changes: Partial<ReminderRule>,
): Promise<void> {
  await db.update(reminderRules).set(changes).where(eq(reminderRules.id, ruleId));
}

export async function deleteRuleRow(db: Db, ruleId: string): Promise<void> {
  await db.delete(reminderRules).where(eq(reminderRules.id, ruleId));
}

export async function clearNotificationIds(db: Db, notificationIds: string[]): Promise<void> {
  await db
    .update(reminderRules)
    .set({ notificationId: null })
    .where(inArray(reminderRules.notificationId, notificationIds));
}
