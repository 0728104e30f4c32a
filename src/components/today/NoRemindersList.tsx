import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useActiveBatches } from '@/state/batches/batchQueries';
import { spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { TodaySummaryCard } from './TodaySummaryCard';
import { createCardRows } from '../common/cardRows';
import { getBatchPath } from '../common/navigation';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, RowList } from '../common/RowList';

/** Today for a cellar with batches and no reminder: each batch leads to its reminder form. */
export function NoRemindersList() {
  const { t } = useTranslation();
  const { query, loadMore } = useActiveBatches();
  const card = <TodaySummaryCard taskCount={0} doneCount={0} hasReminders={false} />;
  const slices = (query.data ?? []).map(({ id, name, kind, stage }) => ({
    key: id,
    type: 'batch',
    element: (
      <ListRow
        title={name}
        subtitle={t(`common.stages.${stage}`)}
        accessibilityLabel={t('today.addReminderFor', { name })}
        leading={<IllustrationTile subject={kind} variant={stage} size={44} />}
        trailing={<Icon icon={Plus} color="accent" />}
        onPress={() => router.navigate(getBatchPath(id, 'reminder'))}
      />
    ),
  }));
  const rows = [
    createSingleRow('summary', card, spacing.sm),
    createSingleRow('heading', <SectionHeader title={t('today.addReminderHeading')} />, 0),
    ...(query.isSuccess
      ? createCardRows(slices)
      : [createSingleRow('status', <QueryStatus query={query} />)]),
  ];
  return <RowList rows={rows} onEndReached={loadMore} />;
}
