import { useState } from 'react';

import { countBatches } from '@/db/batches';
import type { Db } from '@/db/database';
import { findWeighInStep, listActiveBatchIds, listWeighInBatchIds } from '@/db/todayBatches';
import {
  countPendingTasks,
  countTasksByGroup,
  hasActiveRule,
  listGroupTasks,
  listSharedSchedules,
} from '@/db/todayTasks';
import { getGroupId, getStartOfTomorrow, type TaskGroup } from '@/lib/todayTasks';
import { getUpcomingEnd, listUpcomingDays } from '@/lib/todayUpcoming';

import { useLiveQuery, useSnapshotQuery } from '../queries';
import { useApp } from '../useApp';

const GROUP_PAGE_SIZE = 12;

/** Row limits by group id, for the groups that show more than one page. */
type GroupLimits = Record<string, number>;

export interface TodayOverview {
  /** The time that divides due groups from later ones. */
  loadedAt: Date;
  groups: TaskGroup[];
  hasActiveBatch: boolean;
  hasReminders: boolean;
}

async function loadOverview(db: Db, now: Date, limits: GroupLimits): Promise<TodayOverview> {
  const groups: TaskGroup[] = [];
  for (const group of await countTasksByGroup(db, now)) {
    const limit = limits[getGroupId(group)] ?? GROUP_PAGE_SIZE;
    groups.push({ ...group, tasks: await listGroupTasks(db, group, now, limit) });
  }
  return {
    loadedAt: now,
    groups,
    hasActiveBatch: (await countBatches(db)).active > 0,
    hasReminders: await hasActiveRule(db),
  };
}

export function useTodayOverview(now: Date) {
  const [limits, setLimits] = useState<GroupLimits>({});
  const query = useLiveQuery(
    ['todayOverview', now, limits],
    (db) => loadOverview(db, now, limits),
    {
      keepsPreviousData: true,
    },
  );
  return {
    query,
    loadMore: (group: TaskGroup) =>
      setLimits({ ...limits, [getGroupId(group)]: group.tasks.length * 2 }),
  };
}

export function usePendingTaskCount(now: Date) {
  return useLiveQuery(['pendingTaskCount', getStartOfTomorrow(now)], (db) =>
    countPendingTasks(db, now),
  );
}

export function useUpcomingDays(now: Date) {
  const until = getUpcomingEnd(now);
  return useLiveQuery(
    ['upcomingDays', until],
    async (db) => listUpcomingDays(await listSharedSchedules(db, until), now),
    { keepsPreviousData: true },
  );
}

export function useActiveBatchIdsSnapshot() {
  return useSnapshotQuery(['activeBatchIds'], listActiveBatchIds);
}

/** The order is read once, because each saved weight would change it. */
export function useWeighInOrderSnapshot() {
  const { clock } = useApp().services;
  return useSnapshotQuery(['weighInOrder'], (db) => listWeighInBatchIds(db, clock.now()));
}

/** Keeps the previous step while the next loads, so that its input stays mounted. */
export function useWeighInStep(batchIds: string[], index: number) {
  const { clock } = useApp().services;
  return useLiveQuery(
    ['weighInStep', index, batchIds[index]],
    (db) => findWeighInStep(db, batchIds, index, clock.now()),
    { keepsPreviousData: true },
  );
}
