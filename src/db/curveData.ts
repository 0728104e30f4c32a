import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { type CurveReading, MIN_CURVE_POINT_COUNT } from '@/lib/curves';
import type { Batch } from '@/lib/model';
import { splitSearchTerms } from '@/lib/searchText';

import { queryBatchSummaries } from './batchSummaries';
import type { Db } from './database';
import { batches, readings } from './schema';

/** Every reading of the batch without its ids and note, oldest first. */
export function listCurveReadings(db: Db, batchId: string): Promise<CurveReading[]> {
  const { takenAt, sequence, tempC, humidityPct, weightG, ph } = readings;
  return db
    .select({ takenAt, sequence, tempC, humidityPct, weightG, ph })
    .from(readings)
    .where(eq(readings.batchId, batchId))
    .orderBy(takenAt, sequence);
}

/** One seek in the index readings_weight, where a count would scan the readings of each batch. */
const HAS_LOSS_CURVE = sql.raw(`(select 1 from "readings" as "weighing"
  where "weighing"."batchId" = "batches"."id" and "weighing"."weightG" is not null
  limit 1 offset ${MIN_CURVE_POINT_COUNT - 1})`);

/** Other batches with a loss curve: of the same recipe first, then of the same kind, newest first. */
export function listComparableBatches(
  db: Db,
  { id, recipeId, kind }: Pick<Batch, 'id' | 'recipeId' | 'kind'>,
  searchText: string,
  limit: number,
) {
  const termConditions = splitSearchTerms(searchText).map(
    (term) => sql`instr(${batches.searchText}, ${term})`,
  );
  return queryBatchSummaries(db, {
    where: and(ne(batches.id, id), ...termConditions, HAS_LOSS_CURVE),
    orderBy: [
      desc(sql`coalesce(${batches.recipeId} = ${recipeId}, 0)`),
      desc(eq(batches.kind, kind)),
      desc(batches.startedAt),
      desc(batches.id),
    ],
    limit,
  });
}
