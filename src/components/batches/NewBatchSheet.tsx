import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type BatchInput, createBatchFormSchema, toBatchFormValues } from '@/lib/batchInput';
import { toLocalDate } from '@/lib/dates';
import { createBatch } from '@/state/batches/batchWrites';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { BatchFields } from './BatchFields';
import { getBatchPath } from '../common/navigation';
import { FormSheet } from '../forms/FormSheet';
import { useSaveForm } from '../forms/useSaveForm';

export function NewBatchSheet() {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const initialInput: BatchInput = {
    name: '',
    kind: 'cheese',
    startedAt: toLocalDate(useNow()),
    initialWeightG: null,
    targetLossPct: null,
    targetAgeDays: null,
    notes: '',
  };
  const { form, saveState } = useSaveForm({
    defaultValues: toBatchFormValues(initialInput, formatter),
    createSchema: (now) => createBatchFormSchema(formatter, now, initialInput),
    async save(input) {
      const batch = await createBatch(app, input);
      showToast(app, { message: t('batches.started') });
      router.replace(getBatchPath(batch.id));
    },
  });
  return (
    <FormSheet title={t('batches.new')} saveLabel={t('batches.start')} saveState={saveState}>
      <BatchFields control={form.control} />
    </FormSheet>
  );
}
