import { findPreviousWeightReading, findReading, listLatestReadings } from '@/db/readings';
import { findAdjustment } from '@/db/weightAdjustments';
import type { BatchSummary } from '@/lib/batchSummary';
import { getPreviousWeighing, type TimelinePosition } from '@/lib/weightLoss';

import { useBatchEntrySnapshot } from '../batches/batchQueries';
import { useLiveQuery, usePagedQuery } from '../queries';

export function useReadings(batchId: string, isEnabled: boolean) {
  return usePagedQuery(
    ['readings', batchId],
    (db, limit) => listLatestReadings(db, batchId, limit),
    isEnabled,
  );
}

export function useReadingSnapshot(batchId: string, readingId: string | undefined) {
  return useBatchEntrySnapshot(batchId, readingId, findReading);
}

export function useAdjustmentSnapshot(batchId: string, adjustmentId: string | undefined) {
  return useBatchEntrySnapshot(batchId, adjustmentId, findAdjustment);
}

/** The weighing that an entry at `position` follows. */
export function usePreviousWeighing(batch: BatchSummary, position: TimelinePosition) {
  const { takenAt, sequence } = position;
  const { data: previousReading } = useLiveQuery(
    ['previousWeightReading', batch.id, takenAt, sequence],
    (db) => findPreviousWeightReading(db, batch.id, position),
    { keepsPreviousData: true },
  );
  if (previousReading === undefined || !batch.weightStatus) return null;
  return getPreviousWeighing(batch.weightStatus.model, previousReading, position);
}
