import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { listBatchCompletions } from '@/db/reminderCompletions';
import { findRule, listBatchRules } from '@/db/reminderRules';

import type { ReminderSyncState } from './reminderSyncStore';
import { subscribeToAppStatus } from '../appStatus';
import { useBatchEntrySnapshot } from '../batches/batchQueries';
import { useLiveQuery, usePagedQuery } from '../queries';
import { useApp } from '../useApp';

export function useBatchRules(batchId: string) {
  return useLiveQuery(['rules', batchId], (db) => listBatchRules(db, batchId));
}

export function useBatchCompletions(batchId: string) {
  return usePagedQuery(['completions', batchId], (db, limit) =>
    listBatchCompletions(db, batchId, limit),
  );
}

export function useRuleSnapshot(batchId: string, ruleId: string | undefined) {
  return useBatchEntrySnapshot(batchId, ruleId, findRule);
}

export function useReminderSyncState<Key extends keyof ReminderSyncState>(key: Key) {
  return useStore(useApp().reminderSyncStore, (state) => state[key]);
}

/** Empty without the permission, which this never requests. */
export function useWritableCalendars() {
  const { calendar } = useApp().services;
  const query = useQuery({
    queryKey: ['writableCalendars'],
    queryFn: async () => ((await calendar.hasPermission()) ? calendar.listWritableCalendars() : []),
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => subscribeToAppStatus('active', () => void refetch()), [refetch]);
  return query;
}
