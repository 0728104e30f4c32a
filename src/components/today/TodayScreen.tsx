import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sumTaskCounts } from '@/lib/todayTasks';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { useTodayOverview, useUpcomingDays } from '@/state/today/todayQueries';
import { spacing } from '@/theme';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { NoBatchesCard } from './NoBatchesCard';
import { NoRemindersList } from './NoRemindersList';
import { createGroupRows, createHintRow, createUpcomingRows } from './todayRows';
import { TodaySummaryCard } from './TodaySummaryCard';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, RowList } from '../common/RowList';
import { PermissionBanner } from '../reminders/PermissionBanner';

function TodayList({ now }: { now: Date }) {
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const { query, loadMore } = useTodayOverview(now);
  const upcomingQuery = useUpcomingDays(now);

  if (!query.isSuccess) {
    return <RowList rows={[createSingleRow('status', <QueryStatus query={query} />)]} />;
  }
  const { loadedAt, groups, hasActiveBatch, hasReminders } = query.data;
  if (!hasActiveBatch) return <RowList rows={[createSingleRow('noBatches', <NoBatchesCard />)]} />;
  if (!hasReminders && groups.length === 0) return <NoRemindersList />;

  const counts = sumTaskCounts(groups);
  const groupOptions = { loadedAt, expandedKey, onExpand: setExpandedKey, onShowMore: loadMore };
  const rows = [
    createSingleRow('banner', <PermissionBanner />, 0),
    createSingleRow('summary', <TodaySummaryCard {...counts} hasReminders />, spacing.sm),
    ...groups.flatMap((group) => createGroupRows(group, groupOptions)),
    ...(counts.doneCount < counts.taskCount ? [createHintRow()] : []),
    ...(upcomingQuery.isSuccess
      ? createUpcomingRows(upcomingQuery.data)
      : [createSingleRow('upcomingStatus', <QueryStatus query={upcomingQuery} />)]),
  ];
  return <RowList rows={rows} />;
}

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatter();
  const now = useNow();
  return (
    <Screen hasTabBar>
      <ScreenHeader eyebrow={formatLongDay(now)} title={t('common.tabs.today')} />
      <TodayList now={now} />
    </Screen>
  );
}
