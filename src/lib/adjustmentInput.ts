import { z } from 'zod';

import { t } from '@/i18n';

import {
  createEntryTimeSchema,
  createFormSchema,
  createWeightSchema,
  type EntryRules,
  noteSchema,
} from './fieldSchemas';
import type { Formatter } from './formatter';
import { ADJUSTMENT_TYPES, type WeightAdjustment } from './model';
import { parseWeightText, toWeightText } from './numberFields';

export type AdjustmentInput = Omit<WeightAdjustment, 'id' | 'batchId' | 'sequence'>;

/** An input whose weights may still be empty. */
export type AdjustmentDraft = Omit<AdjustmentInput, 'weightBeforeG' | 'weightAfterG'> &
  Record<'weightBeforeG' | 'weightAfterG', number | null>;

export function createAdjustmentSchema(rules: EntryRules) {
  const weightSchema = z.custom<number | null>().pipe(createWeightSchema(rules.formatter));
  return z
    .object({
      type: z.enum(ADJUSTMENT_TYPES),
      takenAt: createEntryTimeSchema(rules),
      weightBeforeG: weightSchema,
      weightAfterG: weightSchema,
      note: noteSchema,
    })
    .refine((input) => input.type !== 'cut' || input.weightAfterG < input.weightBeforeG, {
      path: ['weightAfterG'],
      error: t('validation.cutGainsWeight'),
    })
    .refine((input) => input.weightAfterG !== input.weightBeforeG, {
      path: ['weightAfterG'],
      error: t('validation.coatingUnchanged'),
    });
}

export type AdjustmentFormValues = ReturnType<typeof toAdjustmentFormValues>;

export function toAdjustmentFormValues(draft: AdjustmentDraft, { locale }: Formatter) {
  return {
    type: draft.type,
    takenAt: draft.takenAt,
    weightBeforeG: toWeightText(draft.weightBeforeG, locale),
    weightAfterG: toWeightText(draft.weightAfterG, locale),
    note: draft.note,
  };
}

export function createAdjustmentFormSchema(rules: EntryRules, draft: AdjustmentDraft) {
  const { locale } = rules.formatter;
  return createFormSchema(
    (values: AdjustmentFormValues) => ({
      ...values,
      weightBeforeG: parseWeightText(values.weightBeforeG, locale, draft.weightBeforeG),
      weightAfterG: parseWeightText(values.weightAfterG, locale, draft.weightAfterG),
    }),
    createAdjustmentSchema(rules),
  );
}
