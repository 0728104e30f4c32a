import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBatchCounts, useFinishedBatches, useBatchList } from '@/state/batches/batchQueries';
import { useNow } from '@/state/minute';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FAB_CLEARANCE } from '@/ui/Fab';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';

import { createBatchRow } from './batchRows';
import { FeaturedBatchCard } from './FeaturedBatchCard';
import { FinishedSectionToggle } from './FinishedSectionToggle';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row, RowList } from '../common/RowList';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { WidgetFailureBanner } from '../widgets/WidgetFailureBanner';

function NoActiveBatches({ isFirstUse, onStart }: { isFirstUse: boolean; onStart: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="primary"
      title={t(isFirstUse ? 'batches.emptyTitle' : 'batches.noActiveTitle')}
      message={t(isFirstUse ? 'batches.emptyMessage' : 'batches.noActiveMessage')}
      illustration={
        <View style={styles.tiles}>
          <IllustrationTile subject="cheese" variant="ready" shape="outlined" size={104} />
          <IllustrationTile subject="charcuterie" variant="aging" shape="outlined" size={104} />
        </View>
      }
    >
      <Button variant="ink" label={t('batches.start')} onPress={onStart} />
    </EmptyState>
  );
}

export function BatchList({ onStartBatch }: { onStartBatch: () => void }) {
  const [isFinishedExpanded, setIsFinishedExpanded] = useState(false);
  const active = useBatchList(useNow());
  const finished = useFinishedBatches(isFinishedExpanded);
  const countsQuery = useBatchCounts();
  const unfinishedQuery = [active.query, countsQuery].find((query) => !query.isSuccess);

  if (unfinishedQuery) {
    return (
      <View style={styles.status}>
        <QueryStatus query={unfinishedQuery} />
      </View>
    );
  }

  const activeBatches = active.query.data ?? [];
  const { featuredBatch, otherBatches } = active;
  const finishedCount = countsQuery.data?.finished ?? 0;
  const rows: Row[] = [
    createSingleRow('reminderBanner', <PermissionBanner />, 0),
    createSingleRow('widgetBanner', <WidgetFailureBanner />, 0),
  ];

  if (activeBatches.length === 0) {
    const emptyState = <NoActiveBatches isFirstUse={finishedCount === 0} onStart={onStartBatch} />;
    rows.push(createSingleRow('empty', emptyState));
  }
  if (featuredBatch?.nextRule) {
    const card = <FeaturedBatchCard batch={featuredBatch} rule={featuredBatch.nextRule} />;
    rows.push(createSingleRow('featured', card));
  }
  rows.push(...otherBatches.map(createBatchRow));

  if (finishedCount > 0 && !active.hasMore) {
    const toggle = (
      <FinishedSectionToggle
        batchCount={finishedCount}
        isExpanded={isFinishedExpanded}
        onToggle={() => setIsFinishedExpanded(!isFinishedExpanded)}
      />
    );
    rows.push(createSingleRow('finishedToggle', toggle, spacing.sm));
    if (isFinishedExpanded && finished.query.isSuccess) {
      // The two lists refresh in turn, so a batch that has just moved can be in both.
      const movedIds = new Set(activeBatches.map(({ id }) => id));
      rows.push(...finished.query.data.filter(({ id }) => !movedIds.has(id)).map(createBatchRow));
    } else if (isFinishedExpanded) {
      rows.push(createSingleRow('finishedStatus', <QueryStatus query={finished.query} />));
    }
  }

  return (
    <RowList
      rows={rows}
      bottomPadding={FAB_CLEARANCE}
      onEndReached={active.hasMore ? active.loadMore : finished.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.gutter },
  tiles: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
});
