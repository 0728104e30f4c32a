import { useTranslation } from 'react-i18next';

import { createBatchFormSchema, pickChangedFields, toBatchFormValues } from '@/lib/batchInput';
import type { Batch } from '@/lib/model';
import { useBatchSnapshot } from '@/state/batches/batchQueries';
import { updateBatch } from '@/state/batches/batchWrites';
import { useFormatter } from '@/state/settings';
import { useApp } from '@/state/useApp';

import { BatchFields } from './BatchFields';
import { SheetLoader } from '../common/SheetLoader';
import { FormSheet } from '../forms/FormSheet';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

function EditBatchForm({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const finishSheet = useFinishSheet();
  const { form, saveState } = useSaveForm({
    defaultValues: toBatchFormValues(batch, formatter),
    createSchema: (now) => createBatchFormSchema(formatter, now, batch),
    async save(input) {
      await updateBatch(app, batch.id, pickChangedFields(input, batch));
      finishSheet({ message: t('common.changesSaved') });
    },
  });
  return (
    <FormSheet title={t('batches.edit')} saveLabel={t('common.saveChanges')} saveState={saveState}>
      <BatchFields control={form.control} />
    </FormSheet>
  );
}

export function EditBatchSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  return (
    <SheetLoader title={t('batches.edit')} query={useBatchSnapshot(batchId)}>
      {(batch) => <EditBatchForm batch={batch} />}
    </SheetLoader>
  );
}
