import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type AdjustmentDraft,
  type AdjustmentFormValues,
  type AdjustmentInput,
  createAdjustmentFormSchema,
  toAdjustmentFormValues,
} from '@/lib/adjustmentInput';
import type { BatchSummary } from '@/lib/batchSummary';
import type { WeightAdjustment } from '@/lib/model';
import { getUnsavedPosition } from '@/lib/weightLoss';
import {
  deleteAdjustment,
  restoreAdjustment,
  saveAdjustment,
} from '@/state/readings/adjustmentWrites';
import { useAdjustmentSnapshot, usePreviousWeighing } from '@/state/readings/readingQueries';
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
import { UnusualWeightPrompt } from '../readings/UnusualWeightPrompt';
import { useWeightEntry } from '../readings/useWeightEntry';

function createDraft(prefill: AdjustmentPrefill, now: Date): AdjustmentDraft {
  return {
    type: prefill.type === 'coating' ? 'coating' : 'cut',
    takenAt: new Date(Date.parse(prefill.takenAt ?? '') || now).toISOString(),
    weightBeforeG: Number(prefill.beforeG) || null,
    weightAfterG: Number(prefill.afterG) || null,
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
  const { form, saveState } = useSaveForm<AdjustmentFormValues, AdjustmentInput>({
    defaultValues: toAdjustmentFormValues(draft, formatter),
    createSchema: (now) => createAdjustmentFormSchema({ ...rules, now }, draft),
    needsConfirmation: (input) =>
      input.weightBeforeG !== draft.weightBeforeG && unusualWeight !== null,
    async save(input) {
      await saveAdjustment(app, batch.id, input, adjustment);
      finishSheet({ message: t('adjustments.saved') });
    },
  });
  const { control } = form;
  const [takenAt, weightText] = useWatch({ control, name: ['takenAt', 'weightBeforeG'] });
  const position = adjustment
    ? { takenAt, sequence: adjustment.sequence }
    : getUnsavedPosition(takenAt);
  const previousWeighing = usePreviousWeighing(batch, position);
  const { unusualWeight, hint } = useWeightEntry(batch, position, weightText, previousWeighing);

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
      hasUnsavedChanges={prefill.afterG !== undefined}
      confirmation={
        unusualWeight && <UnusualWeightPrompt unusualWeight={unusualWeight} saveState={saveState} />
      }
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
          hint={previousWeighing ? hint : undefined}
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
