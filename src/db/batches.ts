import { count, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { requireRecord } from '@/lib/errors';
import type { Batch, IsoDateTime, Stage } from '@/lib/model';
import { normalizeSearchText } from '@/lib/searchText';

import type { Db } from './database';
import { batches } from './schema';

const { searchText, lastSequence, ...batchColumns } = getTableColumns(batches);
export { batchColumns };

function toBatchRow(batch: Batch) {
  const searchText = normalizeSearchText([batch.name, batch.notes, batch.tastingNote].join('\n'));
  return { ...batch, searchText };
}

export async function getBatch(db: Db, batchId: string): Promise<Batch> {
  const batch = await db.select(batchColumns).from(batches).where(eq(batches.id, batchId)).get();
  return requireRecord(batch, 'batch', batchId);
}

export async function insertBatch(db: Db, batch: Batch): Promise<void> {
  await db.insert(batches).values(toBatchRow(batch));
}

export async function updateBatchRow(db: Db, batch: Batch): Promise<void> {
  const { id, ...values } = toBatchRow(batch);
  await db.update(batches).set(values).where(eq(batches.id, id));
}

export async function deleteBatchRow(db: Db, batchId: string): Promise<void> {
  await db.delete(batches).where(eq(batches.id, batchId));
}

export type BatchCounts = Record<Stage | 'active', number>;

export async function countBatches(db: Db): Promise<BatchCounts> {
  const rows = await db
    .select({ stage: batches.stage, batchCount: count() })
    .from(batches)
    .groupBy(batches.stage);
  const counts = { prep: 0, aging: 0, ready: 0, finished: 0 };
  for (const { stage, batchCount } of rows) counts[stage] = batchCount;
  return { ...counts, active: counts.prep + counts.aging + counts.ready };
}

/** Returns the `sequence` for a new reading or adjustment of each batch that exists. */
export function allocateSequences(db: Db, batchIds: string[]) {
  return db
    .update(batches)
    .set({ lastSequence: sql`${batches.lastSequence} + 1` })
    .where(inArray(batches.id, batchIds))
    .returning({
      batchId: batches.id,
      sequence: batches.lastSequence,
      name: batches.name,
      startedAt: batches.startedAt,
    });
}

export async function allocateSequence(db: Db, batchId: string): Promise<number> {
  const [row] = await allocateSequences(db, [batchId]);
  return requireRecord(row, 'batch', batchId).sequence;
}

/** The time of the earliest record that the start date of the batch must not pass. */
export async function findEarliestEntryTime(db: Db, batchId: string): Promise<IsoDateTime | null> {
  const [row] = await db.values<[IsoDateTime | null]>(sql`
    select min(time) from (
      select min("takenAt") as time from "readings" where "batchId" = ${batchId}
      union all select min("takenAt") from "weightAdjustments" where "batchId" = ${batchId}
      union all select min("writtenAt") from "journalNotes" where "batchId" = ${batchId}
      union all select min("at") from "stageEvents"
        where "batchId" = ${batchId} and "fromStage" is not null
    )`);
  return row?.[0] ?? null;
}
