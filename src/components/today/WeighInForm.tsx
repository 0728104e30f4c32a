import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useLayoutEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { toWeightText } from '@/lib/numberFields';
import { joinParts } from '@/lib/recordText';
import {
  createWeighInFormSchema,
  createWeighInResult,
  type WeighInFormValues,
  type WeighInResult,
  type WeighInStep,
} from '@/lib/todayWeighIn';
import { getUnsavedPosition } from '@/lib/weightLoss';
import { useIsLocked } from '@/state/lock/useIsLocked';
import { useFormatter } from '@/state/settings';
import { saveWeighIn } from '@/state/today/todayWrites';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

import { WeighInProgress } from './WeighInProgress';
import { getAdjustmentPath } from '../adjustments/adjustmentPath';
import { RouteSheet } from '../common/RouteSheet';
import { FormWeightField } from '../forms/FormWeightField';
import { useSaveForm } from '../forms/useSaveForm';
import { UnusualWeightPrompt } from '../readings/UnusualWeightPrompt';
import { type UnusualWeight, useWeightEntry } from '../readings/useWeightEntry';

interface WeighInFormProps {
  step: WeighInStep;
  stepCount: number;
  onSave: (result: WeighInResult) => void;
  onSkip: () => void;
  onFinishEarly: (() => void) | undefined;
}

/** One instance serves every step, because the keypad closes when its input unmounts. */
export function WeighInForm({ step, stepCount, onSave, onSkip, onFinishEarly }: WeighInFormProps) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const isLocked = useIsLocked();
  const { batch, index, loadedAt } = step;

  const { form, saveState, resetForm } = useSaveForm<WeighInFormValues, { weightG: number }>({
    defaultValues: { weightG: toWeightText(null, formatter.locale) },
    createSchema: () => createWeighInFormSchema(formatter),
    needsConfirmation: () => weightEntry.unusualWeight !== null,
    async save(input) {
      const weighing = await saveWeighIn(app, batch.id, input.weightG);
      onSave(createWeighInResult(batch, weighing, latestWeighing?.weightG ?? null));
    },
  });
  const weightText = useWatch({ control: form.control, name: 'weightG' });
  const latestWeighing = batch.weightStatus?.latestWeighing ?? null;
  const weightEntry = useWeightEntry(
    batch,
    getUnsavedPosition(loadedAt),
    weightText,
    latestWeighing,
  );
  const position = t('today.weighIn.position', { stepNumber: index + 1, stepCount });

  useAnnouncement(`${batch.name}, ${position}`);
  // A layout effect, so that no frame shows one batch with the weight of another.
  useLayoutEffect(() => resetForm(), [batch.id, resetForm]);
  useEffect(() => {
    if (!isLocked) form.setFocus('weightG');
  }, [batch.id, form, isLocked]);

  function openAdjustment({ weightG, previousWeighing }: UnusualWeight) {
    const takenAt = app.services.clock.now().toISOString();
    resetForm();
    router.navigate(getAdjustmentPath(batch.id, { takenAt, weightG }, previousWeighing));
  }

  const confirmation = saveState.isConfirming && weightEntry.unusualWeight && (
    <UnusualWeightPrompt
      unusualWeight={weightEntry.unusualWeight}
      saveState={saveState}
      onAdjust={openAdjustment}
    />
  );
  const actions = (
    <>
      {saveState.saveError ? <Banner tone="error" message={saveState.saveError} /> : null}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('today.skip')}
          disabled={saveState.isDirty}
          onPress={onSkip}
          style={styles.skip}
        />
        {/* Disabled while empty, so that the second tap of a double tap does nothing. */}
        <Button
          label={t(index + 1 < stepCount ? 'today.weighIn.next' : 'today.weighIn.finish')}
          trailingIcon={ArrowRight}
          disabled={!saveState.isDirty}
          onPress={saveState.submit}
          style={styles.next}
        />
      </View>
    </>
  );

  return (
    <RouteSheet
      eyebrow={joinParts([t('today.weighIn.title'), position])}
      title={batch.name}
      hasUnsavedChanges={saveState.isDirty}
      footer={confirmation || actions}
    >
      <WeighInProgress
        batch={batch}
        fraction={(index + 1) / stepCount}
        onFinishEarly={onFinishEarly}
        isFinishDisabled={saveState.isDirty}
      />
      <FormWeightField
        autoFocus
        variant="hero"
        control={form.control}
        name="weightG"
        label={t('readings.weight')}
        hint={weightEntry.hint}
        trailing={weightEntry.lossBadge}
        submitBehavior="submit"
        onSubmitEditing={saveState.submit}
      />
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  skip: { flexGrow: 1 },
  next: { flexGrow: 3, flexShrink: 1 },
});
