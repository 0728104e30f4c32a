import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JOURNAL_FILTERS, type JournalFilter } from '@/lib/journal';
import type { Batch } from '@/lib/model';
import { useJournal } from '@/state/journal/journalQueries';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { SectionHeader } from '@/ui/SectionHeader';

import { BatchTextCards } from './BatchTextCards';
import { JournalEntryRow } from './JournalEntryRow';
import { createCardRows } from '../common/cardRows';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row } from '../common/RowList';

/** The rows of the Notes tab. */
export function useJournalRows(batch: Batch, isSelected: boolean) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<JournalFilter>('all');
  const { query, loadMore } = useJournal(batch.id, filter, isSelected);
  if (!isSelected) return { rows: [] };

  function getEntryRows(): Row[] {
    if (!query.isSuccess) return [createSingleRow('status', <QueryStatus query={query} />)];
    if (query.data.length > 0) {
      return createCardRows(
        query.data.map((entry) => ({
          key: entry.record.id,
          type: 'journalEntry',
          element: <JournalEntryRow entry={entry} startedAt={batch.startedAt} />,
        })),
      );
    }
    const emptyState = (
      <EmptyState
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
        illustration={<Icon icon={PenLine} color="textSecondary" size={36} />}
      />
    );
    return [createSingleRow('noJournalNotes', emptyState)];
  }

  const filters = (
    <View>
      <SectionHeader title={t('journal.title')} />
      <View role="radiogroup" aria-label={t('journal.title')} style={styles.chips}>
        {JOURNAL_FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`journal.filters.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </View>
    </View>
  );

  return {
    rows: [
      createSingleRow('batchTexts', <BatchTextCards batch={batch} />, spacing.sm),
      createSingleRow('journalFilters', filters, spacing.md),
      ...getEntryRows(),
    ],
    loadMore,
  };
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
