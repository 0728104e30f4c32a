import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchDetail } from '@/lib/batchSummary';
import { toWeightText } from '@/lib/numberFields';
import {
  createStageMoveFormSchema,
  type StageMoveFormValues,
  type StageMoveInput,
} from '@/lib/stageInput';
import { NEXT_STAGES } from '@/lib/stages';
import { getUnsavedPosition } from '@/lib/weightLoss';
import { useStageMoveSnapshot } from '@/state/batches/batchQueries';
import { moveBatch } from '@/state/batches/stageWrites';
import { usePreviousWeighing } from '@/state/readings/readingQueries';
import { useFormatter } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

import { SheetLoader } from '../common/SheetLoader';
import { FormDateField } from '../forms/FormDateField';
import { FormSheet } from '../forms/FormSheet';
import { FormWeightField } from '../forms/FormWeightField';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';
import { TastingFields } from '../journal/TastingFields';
import { UnusualWeightPrompt } from '../readings/UnusualWeightPrompt';
import { useWeightEntry } from '../readings/useWeightEntry';

function StageMoveForm({
  batch,
  resumableRuleCount,
}: {
  batch: BatchDetail;
  resumableRuleCount: number;
}) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const finishSheet = useFinishSheet();
  const [openedAt] = useState(() => app.services.clock.now().toISOString());
  const { stage, kind, initialWeightG } = batch;
  const toStage = NEXT_STAGES[stage];
  const title = t(`batches.stage.titles.${stage}`);
  const { form, saveState } = useSaveForm<StageMoveFormValues, StageMoveInput>({
    defaultValues: {
      toStage,
      at: openedAt,
      baselineWeightG: toWeightText(null, formatter.locale),
      resumesReminders: false,
      rating: batch.rating,
      tastingNote: batch.tastingNote,
    },
    createSchema: (now) => createStageMoveFormSchema(batch, formatter, now),
    needsConfirmation: () => unusualWeight !== null,
    async save(input) {
      await moveBatch(app, batch.id, input);
      finishSheet({ message: t(`batches.stage.moved.${stage}`) });
    },
  });
  const { control } = form;
  const [at, weightText] = useWatch({ control, name: ['at', 'baselineWeightG'] });
  const position = getUnsavedPosition(at);
  const { unusualWeight } = useWeightEntry(
    batch,
    position,
    weightText,
    usePreviousWeighing(batch, position),
  );
  const baselineHint =
    initialWeightG === null
      ? t('batches.stage.baselineHint')
      : t('batches.stage.baselineReplaceHint', { weight: formatter.formatWeight(initialWeightG) });

  return (
    <FormSheet
      eyebrow={batch.name}
      title={title}
      saveLabel={title}
      saveState={saveState}
      confirmation={
        unusualWeight && <UnusualWeightPrompt unusualWeight={unusualWeight} saveState={saveState} />
      }
    >
      <View style={styles.stages}>
        <IllustrationTile subject={kind} variant={stage} size={72} />
        <Icon icon={ArrowRight} color="textSecondary" />
        <IllustrationTile subject={kind} variant={toStage} size={72} shape="outlined" />
      </View>
      <Text variant="detail" color="textSecondary" align="center">
        {t(`batches.stage.descriptions.${stage}`)}
      </Text>
      <FormDateField control={control} name="at" mode="datetime" label={t('common.dateAndTime')} />
      {toStage === 'aging' && (
        <FormWeightField
          control={control}
          name="baselineWeightG"
          label={t('batches.stage.baselineWeight')}
          hint={baselineHint}
        />
      )}
      {toStage === 'finished' && (
        <TastingFields control={control} ratingName="rating" noteName="tastingNote" />
      )}
      {stage === 'finished' && resumableRuleCount > 0 && (
        <Card padded={false}>
          <Controller
            control={control}
            name="resumesReminders"
            render={({ field }) => (
              <SwitchRow
                title={t('batches.stage.resumeReminders')}
                subtitle={t('batches.stage.resumeHint', { count: resumableRuleCount })}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
    </FormSheet>
  );
}

export function StageMoveSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  return (
    <SheetLoader title={t('batches.stage.next')} query={useStageMoveSnapshot(batchId)}>
      {(snapshot) => <StageMoveForm {...snapshot} />}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
