import { z } from 'zod';

import { t } from '@/i18n';

import type { BatchSummary } from './batchSummary';
import { createFormSchema, createWeightSchema } from './fieldSchemas';
import type { Formatter } from './formatter';
import type { IsoDateTime } from './model';
import { parseWeightText, type WeightText } from './numberFields';
import { getWeightStatus, type Weighing } from './weightLoss';

export interface WeighInFormValues {
  weightG: WeightText;
}

export interface WeighInStep {
  index: number;
  batch: BatchSummary;
  /** The time at which the previous weight and the live loss are evaluated. */
  loadedAt: IsoDateTime;
}

export interface WeighInResult {
  batch: BatchSummary;
  weightG: number;
  previousWeightG: number | null;
  lossPct: number | null;
  isTargetReached: boolean;
}

export function createWeighInFormSchema(formatter: Formatter) {
  return createFormSchema(
    // The schema reports an empty field, which parses to null.
    (values: WeighInFormValues) => ({
      weightG: parseWeightText(values.weightG, formatter.locale) as number,
    }),
    z.object({ weightG: createWeightSchema(formatter) }),
  );
}

/** `batch` is the state before `weighing` was saved. */
export function createWeighInResult(
  batch: BatchSummary,
  weighing: Weighing,
  previousWeightG: number | null,
): WeighInResult {
  const status =
    batch.weightStatus && getWeightStatus(batch.weightStatus.model, weighing, batch.targetLossPct);
  return {
    batch,
    weightG: weighing.weightG,
    previousWeightG,
    lossPct: status?.lossPct ?? null,
    isTargetReached: status?.isTargetReached ?? false,
  };
}

/** "Down 50 g from 1,800 g". */
export function formatWeightChange(
  { weightG, previousWeightG }: Pick<WeighInResult, 'weightG' | 'previousWeightG'>,
  { formatWeight }: Formatter,
): string {
  if (previousWeightG === null) return t('today.weighIn.firstWeight');
  const change = formatWeight(Math.abs(weightG - previousWeightG));
  if (change === formatWeight(0)) return t('today.weighIn.unchanged');
  return t(weightG < previousWeightG ? 'today.weighIn.lighter' : 'today.weighIn.heavier', {
    change,
    previous: formatWeight(previousWeightG),
  });
}
