import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type AdjustmentDraft,
  createAdjustmentFormSchema,
  toAdjustmentFormValues,
} from '@/lib/adjustmentInput';
import type { BatchSummary } from '@/lib/batchSummary';
import type { WeightAdjustment } from '@/lib/model';
import {
  deleteAdjustment,
  restoreAdjustment,
  saveAdjustment,
} from '@/state/readings/adjustmentWrites';
import { useAdjustmentSnapshot } from '@/state/readings/readingQueries';
import { useFormatter } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { FieldRow } from '@/ui/FieldRow';

import type { AdjustmentPrefill } from './adjustmentPath';
import { AdjustmentTypeField } from './AdjustmentTypeField';
import { SheetLoader } from '../common/SheetLoader';
import { DeleteButton } from '../forms/DeleteButton';
import { FormDateField } from '../forms/FormDateField';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { FormWeightField } from '../forms/FormWeightField';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

function createDraft(prefill: AdjustmentPrefill, now: Date): AdjustmentDraft {
  const weightBeforeG = Number(prefill.beforeG) || null;
  const weightAfterG = Number(prefill.afterG) || null;
  return {
    type: (weightAfterG ?? 0) > (weightBeforeG ?? 0) ? 'coating' : 'cut',
    takenAt: new Date(Date.parse(prefill.takenAt ?? '') || now).toISOString(),
    weightBeforeG,
    weightAfterG,
    note: '',
  };
}

interface AdjustmentFormProps {
  batch: BatchSummary;
  adjustment: WeightAdjustment | null;
  prefill: AdjustmentPrefill;
}

function AdjustmentForm({ batch, adjustment, prefill }: AdjustmentFormProps) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const finishSheet = useFinishSheet();
  const [draft] = useState(() => adjustment ?? createDraft(prefill, app.services.clock.now()));
  const rules = { formatter, startedAt: batch.startedAt, storedTime: adjustment?.takenAt };
  const { form, saveState } = useSaveForm({
    defaultValues: toAdjustmentFormValues(draft, formatter),
    createSchema: (now) => createAdjustmentFormSchema({ ...rules, now }, draft),
    async save(input) {
      await saveAdjustment(app, batch.id, input, adjustment);
      finishSheet({ message: t('adjustments.saved') });
    },
  });
  const { control } = form;

  async function deleteAndClose(storedAdjustment: WeightAdjustment) {
    await deleteAdjustment(app, storedAdjustment);
    const undo = () => restoreAdjustment(app, storedAdjustment);
    finishSheet({ message: t('adjustments.deleted'), undo });
  }

  return (
    <FormSheet
      eyebrow={batch.name}
      title={t(adjustment ? 'adjustments.edit' : 'adjustments.add')}
      saveLabel={t('adjustments.save')}
      saveState={saveState}
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <AdjustmentTypeField value={field.value} onChange={field.onChange} />
        )}
      />
      <FieldRow>
        <FormWeightField
          autoFocus
          control={control}
          name="weightBeforeG"
          label={t('adjustments.weightBefore')}
        />
        <FormWeightField
          control={control}
          name="weightAfterG"
          label={t('adjustments.weightAfter')}
        />
      </FieldRow>
      <FormDateField
        control={control}
        name="takenAt"
        mode="datetime"
        label={t('common.dateAndTime')}
      />
      <FormTextField multiline control={control} name="note" label={t('readings.note')} />
      {adjustment && (
        <DeleteButton label={t('adjustments.delete')} onDelete={() => deleteAndClose(adjustment)} />
      )}
    </FormSheet>
  );
}

type AdjustmentSheetProps = AdjustmentPrefill & { batchId: string; adjustmentId?: string };

export function AdjustmentSheet({ batchId, adjustmentId, ...prefill }: AdjustmentSheetProps) {
  const { t } = useTranslation();
  return (
    <SheetLoader title={t('adjustments.add')} query={useAdjustmentSnapshot(batchId, adjustmentId)}>
      {({ batch, entry }) => <AdjustmentForm batch={batch} adjustment={entry} prefill={prefill} />}
    </SheetLoader>
  );
}
