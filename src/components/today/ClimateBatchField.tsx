import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchSummary } from '@/lib/batchSummary';
import type { ClimateFormValues, ClimateInput } from '@/lib/climateInput';
import { useActiveBatches } from '@/state/batches/batchQueries';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Checkbox } from '@/ui/Checkbox';
import { Divider } from '@/ui/Divider';
import { Field } from '@/ui/Field';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ListRow } from '@/ui/ListRow';
import { PressableSurface } from '@/ui/PressableSurface';
import { SectionHeader } from '@/ui/SectionHeader';

import { ShowMoreButton } from './ShowMoreButton';
import { QueryStatus } from '../common/QueryStatus';
import { type FormFieldProps, useFormField } from '../forms/useFormField';

interface BatchOptionProps {
  batch: BatchSummary;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** The whole row takes a tap, while a screen reader and a keyboard use its checkbox. */
function BatchOption({ batch, isSelected, onChange }: BatchOptionProps) {
  return (
    <PressableSurface
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isSelected)}
    >
      <ListRow
        title={batch.name}
        leading={<IllustrationTile subject={batch.kind} variant={batch.stage} size={36} />}
        trailing={<Checkbox label={batch.name} isChecked={isSelected} onChange={onChange} />}
      />
    </PressableSurface>
  );
}

type ClimateBatchFieldProps = FormFieldProps<ClimateFormValues, ClimateInput, string[]> & {
  activeBatchIds: string[];
};

/** Rows load page by page, while the selection covers every active batch. */
export function ClimateBatchField({ activeBatchIds, ...fieldProps }: ClimateBatchFieldProps) {
  const { t } = useTranslation();
  const { query, loadMore } = useActiveBatches();
  const { value, setValue, error } = useFormField<ClimateFormValues, ClimateInput, string[]>(
    fieldProps,
  );
  const isAllSelected = value.length === activeBatchIds.length;
  const hiddenCount = activeBatchIds.length - (query.data?.length ?? 0);
  const title = t('today.climate.batches');

  function selectBatch(batchId: string, isSelected: boolean) {
    const otherIds = value.filter((id) => id !== batchId);
    setValue(isSelected ? [...otherIds, batchId] : otherIds);
  }

  return (
    <View style={styles.field}>
      <Field isLabelHidden label={title} error={error}>
        <SectionHeader
          title={title}
          action={{
            label: t(isAllSelected ? 'today.climate.selectNone' : 'today.climate.selectAll'),
            onPress: () => setValue(isAllSelected ? [] : activeBatchIds),
          }}
        />
      </Field>
      {query.isSuccess ? (
        <Card padded={false}>
          {query.data.map((batch, index) => (
            <View key={batch.id}>
              {index > 0 && <Divider isInset />}
              <BatchOption
                batch={batch}
                isSelected={value.includes(batch.id)}
                onChange={(isSelected) => selectBatch(batch.id, isSelected)}
              />
            </View>
          ))}
          {hiddenCount > 0 && (
            <>
              <Divider isInset />
              <ShowMoreButton listTitle={title} hiddenCount={hiddenCount} onPress={loadMore} />
            </>
          )}
        </Card>
      ) : (
        <QueryStatus query={query} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
