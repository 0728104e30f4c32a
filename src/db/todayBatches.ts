import { startOfDay } from 'date-fns/startOfDay';
import { and, desc, eq, gte, inArray, type SQL } from 'drizzle-orm';

import type { WeighInStep } from '@/lib/todayWeighIn';

import { queryBatchSummaries } from './batchSummaries';
import type { Db } from './database';
import { batches, HAS_WEIGHT, IS_ACTIVE_BATCH, readings, reminderRules } from './schema';
import { isPendingToday } from './todayTasks';

export async function listActiveBatchIds(db: Db, orderBy: SQL[] = []): Promise<string[]> {
  const rows = await db
    .select({ id: batches.id })
    .from(batches)
    .where(IS_ACTIVE_BATCH)
    .orderBy(...orderBy, desc(batches.startedAt), desc(batches.createdAt), desc(batches.id));
  return rows.map(({ id }) => id);
}

/**
 * Batches with a weigh task today come first. Those already weighed today come last, so that an
 * interrupted weigh-in continues with the others.
 */
export function listWeighInBatchIds(db: Db, now: Date): Promise<string[]> {
  const batchIdsWithTask = db
    .select({ batchId: reminderRules.batchId })
    .from(reminderRules)
    .where(and(isPendingToday(now), eq(reminderRules.task, 'weigh')));
  const isTakenToday = gte(readings.takenAt, startOfDay(now).toISOString());
  const weighedBatchIds = db
    .select({ batchId: readings.batchId })
    .from(readings)
    .where(and(HAS_WEIGHT, isTakenToday));
  return listActiveBatchIds(db, [
    desc(inArray(batches.id, batchIdsWithTask)),
    inArray(batches.id, weighedBatchIds),
  ]);
}

/** The first of `batchIds`, from `startIndex` on, that is still active. */
export async function findWeighInStep(
  db: Db,
  batchIds: string[],
  startIndex: number,
  now: Date,
): Promise<WeighInStep | null> {
  for (const [offset, batchId] of batchIds.slice(startIndex).entries()) {
    const where = and(eq(batches.id, batchId), IS_ACTIVE_BATCH);
    const [batch] = await queryBatchSummaries(db, { where, orderBy: [], limit: 1 });
    if (batch) return { index: startIndex + offset, batch, loadedAt: now.toISOString() };
  }
  return null;
}
