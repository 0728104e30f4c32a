import { and, asc, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { BatchSummary } from '@/lib/batchSummary';
import { MAX_WIDGET_BATCH_COUNT } from '@/lib/widgetSnapshot';

import { queryBatchSummaries } from './batchSummaries';
import type { Db } from './database';
import { batches } from './schema';

const NEXT_TASK_AT = sql`(select min("nextAt") from "reminderRules" as "rule"
  where "rule"."batchId" = "batches"."id" and "rule"."active" = 1)`;

// Reads the index reminderRules_next in order and stops at the limit. Sorting the aging batches by
// their next task would visit all of them. SQLite does not reorder the tables of a cross join.
const SOONEST_TASK_BATCH_IDS = sql`(select "rule"."batchId"
  from "reminderRules" as "rule" cross join "batches" as "batch" on "batch"."id" = "rule"."batchId"
  where "rule"."active" = 1 and "batch"."stage" = 'aging'
    and "rule"."id" = (select "id" from "reminderRules" as "batchRule"
      where "batchRule"."batchId" = "rule"."batchId" and "batchRule"."active" = 1
      order by "batchRule"."nextAt" limit 1)
  order by "rule"."nextAt" limit ${MAX_WIDGET_BATCH_COUNT})`;

/** Aging batches, soonest task first, followed by those without a task, longest aging first. */
export async function listWidgetBatches(db: Db): Promise<BatchSummary[]> {
  const batchesWithTask = await queryBatchSummaries(db, {
    where: inArray(batches.id, SOONEST_TASK_BATCH_IDS),
    orderBy: [NEXT_TASK_AT, asc(batches.name)],
    limit: MAX_WIDGET_BATCH_COUNT,
  });
  const remainingCount = MAX_WIDGET_BATCH_COUNT - batchesWithTask.length;
  if (remainingCount === 0) return batchesWithTask;

  const listedIds = batchesWithTask.map(({ id }) => id);
  const batchesWithoutTask = await queryBatchSummaries(db, {
    where: and(eq(batches.stage, 'aging'), notInArray(batches.id, listedIds)),
    orderBy: [asc(batches.stageChangedAt), asc(batches.id)],
    limit: remainingCount,
  });
  return [...batchesWithTask, ...batchesWithoutTask];
}
