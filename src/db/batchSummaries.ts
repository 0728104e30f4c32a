import { and, desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { BatchDetail, BatchSummary } from '@/lib/batchSummary';
import type { IsoDateTime, Kind } from '@/lib/model';
import { splitSearchTerms } from '@/lib/searchText';
import { createLossModel, getWeightStatus, type Weighing } from '@/lib/weightLoss';

import { batchColumns } from './batches';
import type { Db } from './database';
import { batches, IS_ACTIVE_BATCH, readings, reminderRules } from './schema';
import { listAdjustments } from './weightAdjustments';

const { notes, tastingNote, ...summaryColumns } = batchColumns;

const firstReading = alias(readings, 'firstReading');
const latestReading = alias(readings, 'latestReading');

/** One seek in the index readings_weight. */
function selectWeightReadingId(direction: 'asc' | 'desc'): SQL {
  return sql.raw(`(select "id" from "readings"
    where "batchId" = "batches"."id" and "weightG" is not null
    order by "takenAt" ${direction}, "sequence" ${direction} limit 1)`);
}

function selectWeighing({
  takenAt,
  sequence,
  weightG,
}: typeof firstReading | typeof latestReading) {
  return { takenAt, sequence, weightG };
}

/** A left join without a match gives a null object, which drizzle types as nullable fields. */
function toWeighing(row: Record<keyof Weighing, unknown> | null): Weighing | null {
  return row as Weighing | null;
}

const AGING_STARTED_AT = sql<IsoDateTime | null>`(select "at" from "stageEvents"
  where "batchId" = "batches"."id" and "toStage" = 'aging')`;

const NEXT_RULE_ID = sql`(select "id" from "reminderRules" as "rule"
  where "rule"."batchId" = "batches"."id" and "rule"."active" = 1
  order by "rule"."nextAt" limit 1)`;

interface SummaryQuery {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  /** Selects the id of one more batch to return, whether or not it is within `limit`. */
  extraId?: SQL;
}

/** Two queries at any number of batches, neither of which scans readings. */
export async function queryBatchSummaries(
  db: Db,
  { where, orderBy, limit, extraId }: SummaryQuery,
): Promise<BatchSummary[]> {
  // The page is chosen first, so that the subqueries run for its rows only.
  const pageIds = db
    .select({ id: batches.id })
    .from(batches)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const rows = await db
    .select({
      batch: summaryColumns,
      nextRule: reminderRules,
      agingStartedAt: AGING_STARTED_AT,
      firstRow: selectWeighing(firstReading),
      latestRow: selectWeighing(latestReading),
    })
    .from(batches)
    .leftJoin(reminderRules, eq(reminderRules.id, NEXT_RULE_ID))
    .leftJoin(firstReading, eq(firstReading.id, selectWeightReadingId('asc')))
    .leftJoin(latestReading, eq(latestReading.id, selectWeightReadingId('desc')))
    .where(or(inArray(batches.id, pageIds), extraId && eq(batches.id, extraId)))
    .orderBy(...orderBy);
  const adjustments = await listAdjustments(
    db,
    rows.map(({ batch }) => batch.id),
  );

  return rows.map(({ batch, nextRule, agingStartedAt, firstRow, latestRow }) => {
    const batchAdjustments = adjustments.filter(({ batchId }) => batchId === batch.id);
    const model = createLossModel(batch, toWeighing(firstRow), batchAdjustments);
    const weightStatus =
      model && getWeightStatus(model, toWeighing(latestRow), batch.targetLossPct);
    return { ...batch, nextRule, agingStartedAt, weightStatus };
  });
}

const NEWEST_STARTED_FIRST = [desc(batches.startedAt), desc(batches.createdAt), desc(batches.id)];

export function listActiveBatches(db: Db, limit: number): Promise<BatchSummary[]> {
  return queryBatchSummaries(db, { where: IS_ACTIVE_BATCH, orderBy: NEWEST_STARTED_FIRST, limit });
}

const SOONEST_TASK_BATCH_ID = sql`(select "batchId" from "reminderRules" as "rule"
  where "rule"."active" = 1 order by "rule"."nextAt" limit 1)`;

/** As listActiveBatches, followed by the batch with the soonest task when that is not among them. */
export function listActiveAndSoonestBatches(db: Db, limit: number): Promise<BatchSummary[]> {
  return queryBatchSummaries(db, {
    where: IS_ACTIVE_BATCH,
    orderBy: NEWEST_STARTED_FIRST,
    limit,
    extraId: SOONEST_TASK_BATCH_ID,
  });
}

export function listFinishedBatches(db: Db, limit: number): Promise<BatchSummary[]> {
  return queryBatchSummaries(db, {
    where: eq(batches.stage, 'finished'),
    orderBy: [desc(batches.stageChangedAt), desc(batches.id)],
    limit,
  });
}

export interface BatchSearch {
  query: string;
  kind: Kind | null;
}

/** Matches batches that hold every word of `query`. instr() gives % and _ no special meaning. */
export function searchBatches(
  db: Db,
  { query, kind }: BatchSearch,
  limit: number,
): Promise<BatchSummary[]> {
  const termConditions = splitSearchTerms(query).map(
    (term) => sql`(instr(${batches.searchText}, ${term}) or "batches"."id" in
      (select "batchId" from "journalNotes" as "note" where instr("note"."searchText", ${term})))`,
  );
  return queryBatchSummaries(db, {
    where: and(kind ? eq(batches.kind, kind) : undefined, ...termConditions),
    orderBy: NEWEST_STARTED_FIRST,
    limit,
  });
}

export async function findBatchDetail(db: Db, batchId: string): Promise<BatchDetail | null> {
  const where = eq(batches.id, batchId);
  const texts = await db.select({ notes, tastingNote }).from(batches).where(where).get();
  const [summary] = await queryBatchSummaries(db, { where, orderBy: [], limit: 1 });
  return texts && summary ? { ...summary, ...texts } : null;
}
