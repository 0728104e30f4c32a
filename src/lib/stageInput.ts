import { z } from 'zod';

import { t } from '@/i18n';

import { toDate } from './dates';
import {
  createFormSchema,
  createPastTimeSchema,
  createWeightSchema,
  noteSchema,
} from './fieldSchemas';
import type { Formatter } from './formatter';
import { RATING_RANGE } from './limits';
import { type Batch, STAGES } from './model';
import { parseWeightText, type WeightText } from './numberFields';
import { getStageStart, NEXT_STAGES } from './stages';
import { getInitialWeightTime } from './weightLoss';

export const tastingSchema = z.object({
  rating: z.int().min(RATING_RANGE.min).max(RATING_RANGE.max).nullable(),
  tastingNote: noteSchema,
});

export type TastingInput = z.infer<typeof tastingSchema>;

export function createStageMoveSchema(batch: Batch, formatter: Formatter, now: Date) {
  const stageStart = toDate(getStageStart(batch));
  const initialWeightTime = getInitialWeightTime(batch);
  return z
    .object({
      /** Named by the caller, so that a repeated request cannot move the batch twice. */
      toStage: z
        .enum(STAGES)
        .refine((stage) => stage === NEXT_STAGES[batch.stage], t('validation.stageChanged')),
      at: createPastTimeSchema(now).refine(
        (time) => toDate(time) >= stageStart,
        t('validation.beforePreviousStage', { time: formatter.formatDayAndTime(stageStart, now) }),
      ),
      /** For the move to aging: the weight that becomes the initial weight. */
      baselineWeightG: createWeightSchema(formatter).nullable(),
      /** For Reopen. */
      resumesReminders: z.boolean(),
      /** For the move to finished. */
      ...tastingSchema.shape,
    })
    .refine(({ at, baselineWeightG }) => baselineWeightG === null || at > initialWeightTime, {
      path: ['at'],
      error: t('validation.notAfterBaseline', {
        time: formatter.formatDayAndTime(initialWeightTime, now),
      }),
    });
}

export type StageMoveInput = z.infer<ReturnType<typeof createStageMoveSchema>>;

export type StageMoveFormValues = Omit<StageMoveInput, 'baselineWeightG'> & {
  baselineWeightG: WeightText;
};

export function createStageMoveFormSchema(batch: Batch, formatter: Formatter, now: Date) {
  return createFormSchema(
    (values: StageMoveFormValues) => ({
      ...values,
      baselineWeightG: parseWeightText(values.baselineWeightG, formatter.locale),
    }),
    createStageMoveSchema(batch, formatter, now),
  );
}
