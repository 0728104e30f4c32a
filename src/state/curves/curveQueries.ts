import { findBatchDetail } from '@/db/batchSummaries';
import { listComparableBatches, listCurveReadings } from '@/db/curveData';
import { listWeightReadings } from '@/db/readings';
import type { BatchSummary } from '@/lib/batchSummary';
import { createLossSeries, type LossSeries } from '@/lib/comparison';

import { useLiveQuery, usePagedQuery } from '../queries';

export function useCurveReadings(batchId: string) {
  return useLiveQuery(['curveReadings', batchId], (db) => listCurveReadings(db, batchId));
}

export function useComparableBatches(batch: BatchSummary, searchText: string) {
  return usePagedQuery(['comparableBatches', batch.id, searchText], (db, limit) =>
    listComparableBatches(db, batch, searchText, limit),
  );
}

/** One entry for each of `batchIds`, which is null for a null id and for a deleted batch. */
export function useLossSeries(batchIds: (string | null)[]) {
  return useLiveQuery(
    ['lossSeries', ...batchIds],
    async (db) => {
      const seriesList: (LossSeries | null)[] = [];
      for (const batchId of batchIds) {
        const batch = batchId === null ? null : await findBatchDetail(db, batchId);
        seriesList.push(batch && createLossSeries(batch, await listWeightReadings(db, batch.id)));
      }
      return seriesList;
    },
    { keepsPreviousData: true },
  );
}
