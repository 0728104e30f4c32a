import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Kind, KINDS } from '@/lib/model';
import { useBatchSearch } from '@/state/batches/batchQueries';
import { spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { TextField } from '@/ui/TextField';

import { createBatchRow } from './batchRows';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row, RowList } from '../common/RowList';

export function BatchSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<Kind | null>(null);
  const { query, loadMore } = useBatchSearch({ query: searchText, kind });

  function getRows(): Row[] {
    if (!query.isSuccess) return [createSingleRow('status', <QueryStatus query={query} />)];
    if (query.data.length > 0) return query.data.map(createBatchRow);
    const emptyState = (
      <EmptyState
        title={t('batches.search.emptyTitle')}
        message={t('batches.search.emptyMessage')}
        illustration={<Icon icon={SearchX} color="textSecondary" size={40} />}
      />
    );
    return [createSingleRow('empty', emptyState)];
  }

  return (
    <>
      <View style={styles.controls}>
        <TextField
          autoFocus
          isLabelHidden
          inputMode="search"
          autoCorrect={false}
          label={t('batches.search.label')}
          placeholder={t('batches.search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <View role="radiogroup" aria-label={t('batches.form.kind')} style={styles.chips}>
          {[null, ...KINDS].map((option) => (
            <Chip
              key={option}
              label={option ? t(`common.kinds.${option}`) : t('batches.search.allKinds')}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </View>
      </View>
      <RowList rows={getRows()} onEndReached={loadMore} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
