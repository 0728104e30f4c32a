import { findBatchDetail } from '@/db/batchSummaries';
import type { Db } from '@/db/database';
import { listJournalNotes } from '@/db/journalNotes';
import { listAllReadings } from '@/db/readings';
import { findRecipe } from '@/db/recipes';
import { countCompletionsByTask } from '@/db/reminderCompletions';
import { listStageEvents } from '@/db/stageEvents';
import { listAdjustments } from '@/db/weightAdjustments';
import type { RecordSource } from '@/lib/record/recordModel';

import { useLiveQuery } from '../queries';

export async function findRecordSource(db: Db, batchId: string): Promise<RecordSource | null> {
  const batch = await findBatchDetail(db, batchId);
  if (!batch) return null;
  return {
    batch,
    stageEvents: await listStageEvents(db, batchId),
    readings: await listAllReadings(db, batchId),
    adjustments: await listAdjustments(db, [batchId]),
    journalNotes: (await listJournalNotes(db, batchId)).reverse(),
    taskCounts: await countCompletionsByTask(db, batchId),
    recipe: batch.recipeId === null ? null : await findRecipe(db, batch.recipeId),
  };
}

export function useRecordSource(batchId: string) {
  return useLiveQuery(['recordSource', batchId], (db) => findRecordSource(db, batchId));
}
