import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClimateFormValues, ClimateInput } from '@/lib/climateInput';
import { useActiveBatches } from '@/state/batches/batchQueries';
import { Card } from '@/ui/Card';
import { Checkbox } from '@/ui/Checkbox';
import { Divider } from '@/ui/Divider';
import { Field } from '@/ui/Field';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { ShowMoreButton } from './ShowMoreButton';
import { QueryStatus } from '../common/QueryStatus';
import { type FormFieldProps, useFormField } from '../forms/useFormField';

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
    <View>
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
          {query.data.map(({ id, name, kind, stage }, index) => (
            <View key={id}>
              {index > 0 && <Divider isInset />}
              <ListRow
                title={name}
                leading={<IllustrationTile subject={kind} variant={stage} size={36} />}
                trailing={
                  <Checkbox
                    label={name}
                    isChecked={value.includes(id)}
                    onChange={(isChecked) => selectBatch(id, isChecked)}
                  />
                }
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
