import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BatchSummary } from '@/lib/batchSummary';
import type { Reading } from '@/lib/model';
import {
  createEmptyReadingInput,
  createReadingFormSchema,
  type ReadingFormValues,
  type ReadingInput,
  toReadingFormValues,
} from '@/lib/readingInput';
import { getUnsavedPosition } from '@/lib/weightLoss';
import { useBatch } from '@/state/batches/batchQueries';
import { usePreviousWeighing, useReadingSnapshot } from '@/state/readings/readingQueries';
import { addReading, deleteReading, updateReading } from '@/state/readings/readingWrites';
import { useFormatter } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { FieldRow } from '@/ui/FieldRow';

import { deleteReadingWithUndo } from './deleteReadingWithUndo';
import { UnusualWeightPrompt } from './UnusualWeightPrompt';
import { type UnusualWeight, useWeightEntry } from './useWeightEntry';
import { getAdjustmentPath } from '../adjustments/adjustmentPath';
import { SheetLoader } from '../common/SheetLoader';
import { DeleteButton } from '../forms/DeleteButton';
import { FormDateField } from '../forms/FormDateField';
import { FormSheet } from '../forms/FormSheet';
import { FormTemperatureField } from '../forms/FormTemperatureField';
import { FormNumberField, FormTextField } from '../forms/FormTextField';
import { FormWeightField } from '../forms/FormWeightField';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

function ReadingForm({ batch, reading }: { batch: BatchSummary; reading: Reading | null }) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const finishSheet = useFinishSheet();
  const [storedInput] = useState(
    () => reading ?? createEmptyReadingInput(app.services.clock.now().toISOString()),
  );
  const rules = { formatter, startedAt: batch.startedAt, storedTime: reading?.takenAt };

  const { form, saveState } = useSaveForm<ReadingFormValues, ReadingInput>({
    defaultValues: toReadingFormValues(storedInput, formatter),
    createSchema: (now) => createReadingFormSchema({ ...rules, now }, storedInput),
    needsConfirmation: (input) =>
      input.weightG !== storedInput.weightG && weightEntry.unusualWeight !== null,
    async save(input) {
      if (reading) {
        await updateReading(app, reading.id, input);
        finishSheet({ message: t('readings.saved') });
      } else {
        const { id } = await addReading(app, batch.id, input);
        finishSheet({ message: t('readings.saved'), undo: () => deleteReading(app, id) });
      }
    },
  });
  const { control } = form;
  const [takenAt, weightText] = useWatch({ control, name: ['takenAt', 'weightG'] });
  const position = reading ? { takenAt, sequence: reading.sequence } : getUnsavedPosition(takenAt);
  // An adjustment can be saved while this form is open.
  const currentBatch = useBatch(batch.id).data ?? batch;
  const previousWeighing = usePreviousWeighing(currentBatch, position);
  const weightEntry = useWeightEntry(currentBatch, position, weightText, previousWeighing);

  /** Moves the weight to an adjustment. Other typed values stay in this form, below that one. */
  function openAdjustment(unusualWeight: UnusualWeight) {
    const { tempC, humidityPct, ph, note } = form.getValues();
    const weighing = { takenAt, weightG: unusualWeight.weightG };
    const path = getAdjustmentPath(batch.id, weighing, unusualWeight.previousWeighing);
    saveState.cancelConfirmation();
    form.resetField('weightG');
    if (reading || tempC || humidityPct || ph || note) router.navigate(path);
    else router.replace(path);
  }

  return (
    <FormSheet
      eyebrow={batch.name}
      title={t(reading ? 'readings.edit' : 'readings.add')}
      saveLabel={t('readings.save')}
      saveState={saveState}
      confirmation={
        weightEntry.unusualWeight && (
          <UnusualWeightPrompt
            unusualWeight={weightEntry.unusualWeight}
            saveState={saveState}
            onAdjust={openAdjustment}
          />
        )
      }
    >
      <FormDateField
        isLabelHidden
        control={control}
        name="takenAt"
        mode="datetime"
        label={t('common.dateAndTime')}
      />
      <FormWeightField
        autoFocus
        variant="hero"
        control={control}
        name="weightG"
        label={t('readings.weight')}
        hint={weightEntry.hint}
        trailing={weightEntry.lossBadge}
      />
      <FieldRow>
        <FormTemperatureField control={control} name="tempC" label={t('readings.temperature')} />
        <FormNumberField
          control={control}
          name="humidityPct"
          label={t('readings.humidity')}
          suffix="%"
        />
      </FieldRow>
      <FieldRow>
        <FormNumberField preserveLabelCase control={control} name="ph" label={t('readings.ph')} />
        <View />
      </FieldRow>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('readings.note')}
        placeholder={t('readings.notePlaceholder')}
      />
      {reading && (
        <DeleteButton
          label={t('readings.delete')}
          onDelete={async () => finishSheet(await deleteReadingWithUndo(app, reading))}
        />
      )}
    </FormSheet>
  );
}

export function ReadingSheet({ batchId, readingId }: { batchId: string; readingId?: string }) {
  const { t } = useTranslation();
  return (
    <SheetLoader
      title={t(readingId ? 'readings.edit' : 'readings.add')}
      query={useReadingSnapshot(batchId, readingId)}
    >
      {({ batch, entry }) => <ReadingForm batch={batch} reading={entry} />}
    </SheetLoader>
  );
}
