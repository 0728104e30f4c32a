import { countBatches } from '@/db/batches';
import {
  type BatchSearch,
  findBatchDetail,
  listActiveAndSoonestBatches,
  listActiveBatches,
  listFinishedBatches,
  searchBatches,
} from '@/db/batchSummaries';
import type { Db } from '@/db/database';
import { findMostOverdueBatch } from '@/lib/batchSummary';

import { useLiveQuery, usePagedQuery, useSnapshotQuery } from '../queries';
import { countResumableRules } from '../reminders/batchReminders';
import { useApp } from '../useApp';

export function useBatch(batchId: string) {
  return useLiveQuery(['batch', batchId], (db) => findBatchDetail(db, batchId));
}

export function useBatchSnapshot(batchId: string) {
  return useSnapshotQuery([batchId], (db) => findBatchDetail(db, batchId));
}

/**
 * Loads a batch for a form that adds an entry to it, or edits the entry `entryId`. Resolves to null
 * when the batch or that entry has been deleted.
 */
export function useBatchEntrySnapshot<Entry extends { batchId: string }>(
  batchId: string,
  entryId: string | undefined,
  findEntry: (db: Db, entryId: string) => Promise<Entry | null>,
) {
  return useSnapshotQuery([batchId, entryId], async (db) => {
    const batch = await findBatchDetail(db, batchId);
    const entry = entryId ? await findEntry(db, entryId) : null;
    const isEntryMissing = entryId !== undefined && entry?.batchId !== batchId;
    return !batch || isEntryMissing ? null : { batch, entry };
  });
}

export function useStageMoveSnapshot(batchId: string) {
  const { clock } = useApp().services;
  return useSnapshotQuery([batchId], async (db) => {
    const batch = await findBatchDetail(db, batchId);
    return (
      batch && { batch, resumableRuleCount: await countResumableRules(db, batchId, clock.now()) }
    );
  });
}

export function useBatchCounts() {
  return useLiveQuery(['batchCounts'], countBatches);
}

/** The active batches, and apart from them the one whose task has been due longest at `now`. */
export function useBatchList(now: Date) {
  const page = usePagedQuery(['activeAndSoonestBatches'], listActiveAndSoonestBatches);
  const batches = page.query.data ?? [];
  const featuredBatch = findMostOverdueBatch(batches, now);
  const otherBatches = batches.slice(0, page.limit).filter((batch) => batch !== featuredBatch);
  return { ...page, featuredBatch, otherBatches };
}

export function useActiveBatches() {
  return usePagedQuery(['activeBatches'], listActiveBatches);
}

export function useFinishedBatches(isExpanded: boolean) {
  return usePagedQuery(['finishedBatches'], listFinishedBatches, isExpanded);
}

export function useBatchSearch(search: BatchSearch) {
  return usePagedQuery(['batchSearch', search], (db, limit) => searchBatches(db, search, limit));
}
