import { t } from '@/i18n';
import { getGroupId, getGroupTitle, getTaskKey, type TaskGroup } from '@/lib/todayTasks';
import type { UpcomingDay } from '@/lib/todayUpcoming';
import { spacing } from '@/theme';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { ShowMoreButton } from './ShowMoreButton';
import { TaskGroupHeader } from './TaskGroupHeader';
import { TaskRow } from './TaskRow';
import { UpcomingCard } from './UpcomingCard';
import { createCardRows } from '../common/cardRows';
import { createSingleRow, type Row } from '../common/RowList';

interface GroupRowOptions {
  loadedAt: Date;
  expandedKey: string | null;
  onExpand: (taskKey: string | null) => void;
  onShowMore: (group: TaskGroup) => void;
}

export function createGroupRows(group: TaskGroup, options: GroupRowOptions): Row[] {
  const { loadedAt, expandedKey, onExpand, onShowMore } = options;
  const groupId = getGroupId(group);
  const hiddenCount = group.taskCount - group.tasks.length;
  const slices = group.tasks.map((task) => {
    const key = getTaskKey(task);
    const element = <TaskRow task={task} isExpanded={key === expandedKey} onExpand={onExpand} />;
    return { key, type: 'task', element };
  });
  if (hiddenCount > 0) {
    const element = (
      <ShowMoreButton
        listTitle={getGroupTitle(group)}
        hiddenCount={hiddenCount}
        onPress={() => onShowMore(group)}
      />
    );
    slices.push({ key: `${groupId}:more`, type: 'showMore', element });
  }
  const header = <TaskGroupHeader group={group} loadedAt={loadedAt} />;
  const cardRows = createCardRows(slices);
  return [
    { key: groupId, type: 'groupHeader', element: header },
    ...cardRows.map((row) => (row === cardRows.at(-1) ? { ...row, gap: spacing.sm } : row)),
  ];
}

export function createHintRow(): Row {
  const hint = (
    <Text variant="caption" color="textSecondary" align="center" style={{ paddingTop: spacing.xs }}>
      {t('today.rowHint')}
    </Text>
  );
  return createSingleRow('hint', hint, spacing.xs);
}

export function createUpcomingRows(days: UpcomingDay[]): Row[] {
  const header = createSingleRow(
    'upcoming',
    <SectionHeader title={t('today.upcomingHeading')} />,
    0,
  );
  return [header, createSingleRow('upcomingDays', <UpcomingCard days={days} />, 0)];
}
