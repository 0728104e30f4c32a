import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import type { BatchSummary } from '@/lib/batchSummary';
import { EMPTY_SLOTS, MAX_COMPARED_BATCH_COUNT, toggleSlot } from '@/lib/comparison';
import { useComparableBatches, useLossSeries } from '@/state/curves/curveQueries';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/SectionHeader';
import { TextField } from '@/ui/TextField';

import { ComparableBatchRow } from './ComparableBatchRow';
import { ComparisonCard } from './ComparisonCard';
import { createCardRows } from '../common/cardRows';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row, RowList } from '../common/RowList';

/** The chart of `batch` and the chosen batches, above the paged list to choose them from. */
export function ComparisonPicker({ batch }: { batch: BatchSummary }) {
  const { t } = useTranslation();
  const app = useApp();
  const { playSelection } = useHaptics();
  const [slots, setSlots] = useState(EMPTY_SLOTS);
  const [searchText, setSearchText] = useState('');
  const seriesQuery = useLossSeries([batch.id, ...slots]);
  const { query: batchesQuery, loadMore } = useComparableBatches(batch, searchText);
  const isSearching = searchText.trim() !== '';

  function toggleBatch(batchId: string) {
    if (!slots.includes(null) && !slots.includes(batchId)) {
      const message = t('curves.compare.limitReached', { count: MAX_COMPARED_BATCH_COUNT });
      showToast(app, { message });
      return;
    }
    playSelection();
    setSlots((currentSlots) => toggleSlot(currentSlots, batchId));
    setSearchText('');
    Keyboard.dismiss();
  }

  function createChartRows(): Row[] {
    // The matches need the room above the keyboard.
    if (isSearching) return [];
    const chart = seriesQuery.isSuccess ? (
      <ComparisonCard seriesList={seriesQuery.data} target={batch.targetLossPct} />
    ) : (
      <QueryStatus query={seriesQuery} />
    );
    return [createSingleRow('chart', chart, spacing.sm)];
  }

  function createBatchRows(): Row[] {
    if (!batchesQuery.isSuccess) {
      return [createSingleRow('status', <QueryStatus query={batchesQuery} />)];
    }
    if (batchesQuery.data.length === 0) {
      const reason = isSearching ? 'noMatch' : 'empty';
      const emptyState = (
        <EmptyState
          title={t(`curves.compare.${reason}Title`)}
          message={t(`curves.compare.${reason}Message`)}
        />
      );
      return [createSingleRow('empty', emptyState)];
    }
    return createCardRows(
      batchesQuery.data.map((otherBatch) => ({
        key: otherBatch.id,
        type: 'batch',
        element: (
          <ComparableBatchRow
            batch={otherBatch}
            hasSameRecipe={batch.recipeId !== null && otherBatch.recipeId === batch.recipeId}
            isSelected={slots.includes(otherBatch.id)}
            onToggle={() => toggleBatch(otherBatch.id)}
          />
        ),
      })),
    );
  }

  const heading = t('curves.compare.pickHeading', { count: MAX_COMPARED_BATCH_COUNT });
  return (
    <>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          inputMode="search"
          autoCorrect={false}
          label={t('curves.compare.search')}
          placeholder={t('curves.compare.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <RowList
        rows={[
          ...createChartRows(),
          createSingleRow('heading', <SectionHeader title={heading} />, 0),
          ...createBatchRows(),
        ]}
        onEndReached={loadMore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
