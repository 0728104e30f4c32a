import { startOfDay } from 'date-fns/startOfDay';
import { and, asc, count, eq, gte, isNull, lt, lte, not, type SQL, sql } from 'drizzle-orm';

import { type IsoDateTime, TASKS } from '@/lib/model';
import {
  getStartOfTomorrow,
  type TaskCounts,
  type TaskGroupKey,
  type TodayTask,
} from '@/lib/todayTasks';
import type { SharedSchedule } from '@/lib/todayUpcoming';

import type { Db } from './database';
import { batches, reminderCompletions, reminderRules } from './schema';

const IS_ACTIVE_RULE = eq(reminderRules.active, true);
const IS_BATCH_OF_RULE = eq(batches.id, reminderRules.batchId);

const LAST_COMPLETED_AT = sql<IsoDateTime | null>`(
  select "completedAt" from "reminderCompletions" as "completion"
  where "completion"."batchId" = "reminderRules"."batchId"
    and "completion"."task" = "reminderRules"."task"
    and "completion"."customText" is "reminderRules"."customText"
  order by "completedAt" desc limit 1)`;

export function isPendingToday(now: Date): SQL | undefined {
  return and(IS_ACTIVE_RULE, lt(reminderRules.nextAt, getStartOfTomorrow(now).toISOString()));
}

/** The pending and the completed occurrences of today, as one subquery. */
function selectOccurrences(db: Db, now: Date) {
  const tomorrow = getStartOfTomorrow(now).toISOString();
  const { id, ruleId, occurrenceAt, completedAt } = reminderCompletions;
  const isCompletedToday = and(
    gte(completedAt, startOfDay(now).toISOString()),
    lt(completedAt, tomorrow),
  );
  // An edit can move a rule back to an occurrence that has a completion.
  const isPendingAgain = sql`(${IS_ACTIVE_RULE} and ${eq(reminderRules.nextAt, occurrenceAt)})`;
  const completedOccurrences = db
    .select({
      ruleId: reminderRules.id,
      task: reminderRules.task,
      occurrenceAt,
      completionId: id,
      completedAt,
    })
    .from(reminderCompletions)
    .innerJoin(reminderRules, eq(reminderRules.id, ruleId))
    .where(and(isCompletedToday, not(isPendingAgain)));
  const occurrences = db
    .select({
      ruleId: sql<string>`${reminderRules.id}`.as('ruleId'),
      task: reminderRules.task,
      occurrenceAt: sql<IsoDateTime>`${reminderRules.nextAt}`.as('occurrenceAt'),
      completionId: sql<string | null>`null`.as('completionId'),
      completedAt: sql<IsoDateTime | null>`null`.as('completedAt'),
    })
    .from(reminderRules)
    .where(isPendingToday(now))
    .unionAll(completedOccurrences)
    .as('occurrences');
  const isLater = sql`(${occurrences.occurrenceAt} > ${now.toISOString()}
    and ${occurrences.occurrenceAt} < ${tomorrow})`;
  return {
    occurrences,
    isLater,
    isInGroup: (group: TaskGroupKey) =>
      and(eq(occurrences.task, group.task), eq(isLater, Number(group.isLater))),
  };
}

export function countPendingTasks(db: Db, now: Date): Promise<number> {
  return db.$count(reminderRules, isPendingToday(now));
}

export async function hasActiveRule(db: Db): Promise<boolean> {
  const rules = await db
    .select({ id: reminderRules.id })
    .from(reminderRules)
    .where(IS_ACTIVE_RULE)
    .limit(1);
  return rules.length > 0;
}

/** Due groups before later ones, each in the order of TASKS. */
export async function countTasksByGroup(db: Db, now: Date): Promise<(TaskGroupKey & TaskCounts)[]> {
  const { occurrences, isLater } = selectOccurrences(db, now);
  const groups = await db
    .select({
      task: occurrences.task,
      isLater: sql`${isLater}`.mapWith(Boolean),
      taskCount: count(),
      doneCount: count(occurrences.completionId),
    })
    .from(occurrences)
    .groupBy(occurrences.task, isLater);
  return groups.sort(
    (first, second) =>
      Number(first.isLater) - Number(second.isLater) ||
      TASKS.indexOf(first.task) - TASKS.indexOf(second.task),
  );
}

/** The order ignores completion, so that a row stays in its position when it is marked done. */
export function listGroupTasks(
  db: Db,
  group: TaskGroupKey,
  now: Date,
  limit: number,
): Promise<TodayTask[]> {
  const { occurrences, isInGroup } = selectOccurrences(db, now);
  const { ruleId, occurrenceAt, completionId, completedAt } = occurrences;
  // The page is chosen first, so that LAST_COMPLETED_AT runs for its rows only.
  const page = db
    .select({ ruleId, occurrenceAt, completionId, completedAt })
    .from(occurrences)
    .innerJoin(reminderRules, eq(reminderRules.id, ruleId))
    .innerJoin(batches, IS_BATCH_OF_RULE)
    .where(isInGroup(group))
    .orderBy(asc(occurrenceAt), batches.name, reminderRules.id)
    .limit(limit)
    .as('page');
  return db
    .select({
      rule: reminderRules,
      batch: { name: batches.name, kind: batches.kind, stage: batches.stage },
      occurrenceAt: page.occurrenceAt,
      completionId: page.completionId,
      completedAt: page.completedAt,
      lastCompletedAt: LAST_COMPLETED_AT,
    })
    .from(page)
    .innerJoin(reminderRules, eq(reminderRules.id, page.ruleId))
    .innerJoin(batches, IS_BATCH_OF_RULE)
    .orderBy(asc(page.occurrenceAt), batches.name, reminderRules.id);
}

export function listPendingOccurrences(db: Db, group: TaskGroupKey, now: Date) {
  const { occurrences, isInGroup } = selectOccurrences(db, now);
  return db
    .select({ ruleId: occurrences.ruleId, occurrenceAt: occurrences.occurrenceAt })
    .from(occurrences)
    .where(and(isInGroup(group), isNull(occurrences.completionId)));
}

/** The active rules that begin by `until`, merged so that equal schedules are expanded once. */
export function listSharedSchedules(db: Db, until: Date): Promise<SharedSchedule[]> {
  const { task, customText, nextAt, timeOfDay, repeatDays, endsOn } = reminderRules;
  const scheduleColumns = { task, customText, nextAt, timeOfDay, repeatDays, endsOn };
  const batchName = sql<string>`min(${batches.name})`;
  return db
    .select({ ...scheduleColumns, batchName, ruleCount: count() })
    .from(reminderRules)
    .innerJoin(batches, IS_BATCH_OF_RULE)
    .where(and(IS_ACTIVE_RULE, lte(nextAt, until.toISOString())))
    .groupBy(...Object.values(scheduleColumns))
    .orderBy(batchName);
}
