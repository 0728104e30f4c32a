import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import type { BatchSummary } from '@/lib/batchSummary';
import type { Reading } from '@/lib/model';
import { comparePositions, getEntryLossPct, toWeighing } from '@/lib/weightLoss';
import { useReadings } from '@/state/readings/readingQueries';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';

import { AdjustmentRow } from './AdjustmentRow';
import { ReadingRow } from './ReadingRow';
import { createCardRows } from '../common/cardRows';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row } from '../common/RowList';

/** Readings with the adjustments among them, newest first. */
function createEntryRows({ weightStatus }: BatchSummary, readings: Reading[], hasMore: boolean) {
  const oldestLoadedReading = hasMore ? readings.at(-1) : undefined;
  const adjustments = (weightStatus?.model.adjustments ?? []).filter(
    (adjustment) => !oldestLoadedReading || comparePositions(adjustment, oldestLoadedReading) > 0,
  );
  const entries = [...readings, ...adjustments].sort((first, second) =>
    comparePositions(second, first),
  );
  return createCardRows(
    entries.map((entry) =>
      'type' in entry
        ? {
            key: entry.id,
            type: 'adjustment',
            element: (
              <AdjustmentRow
                adjustment={entry}
                lossPct={getEntryLossPct(weightStatus, toWeighing(entry))}
              />
            ),
          }
        : {
            key: entry.id,
            type: 'reading',
            element: <ReadingRow reading={entry} lossPct={getEntryLossPct(weightStatus, entry)} />,
          },
    ),
  );
}

export function useReadingRows(batch: BatchSummary, isSelected: boolean) {
  const { t } = useTranslation();
  const { query, hasMore, loadMore } = useReadings(batch.id, isSelected);

  function getRows(): Row[] {
    if (!query.isSuccess) return [createSingleRow('status', <QueryStatus query={query} />)];
    const entryRows = createEntryRows(batch, query.data, hasMore);
    if (entryRows.length > 0) return entryRows;
    const emptyState = (
      <EmptyState
        title={t('readings.emptyTitle')}
        message={t('readings.emptyMessage')}
        illustration={<Icon icon={Scale} color="textSecondary" size={36} />}
      />
    );
    return [createSingleRow('noReadings', emptyState)];
  }

  return { rows: isSelected ? getRows() : [], loadMore };
}
