import { z } from 'zod';

import { t } from '@/i18n';

import { toLocalDate } from './dates';
import {
  createFormSchema,
  createWeightSchema,
  nameSchema,
  noteSchema,
  targetAgeSchema,
  targetLossSchema,
} from './fieldSchemas';
import type { Formatter } from './formatter';
import { type Batch, KINDS, type LocalDate } from './model';
import {
  parseNumberText,
  parsePctText,
  parseWeightText,
  toNumberText,
  toWeightText,
} from './numberFields';
import type { RecipeInput } from './recipeInput';

export type BatchInput = Pick<
  Batch,
  'name' | 'kind' | 'startedAt' | 'initialWeightG' | 'targetLossPct' | 'targetAgeDays' | 'notes'
>;

/** `storedStartedAt` stays valid even where a change of time zone has put it in the future. */
export function createBatchSchema(formatter: Formatter, now: Date, storedStartedAt?: LocalDate) {
  return z.object({
    name: nameSchema,
    kind: z.enum(KINDS),
    startedAt: z.iso
      .date()
      .refine(
        (date) => date === storedStartedAt || date <= toLocalDate(now),
        t('validation.futureStart'),
      ),
    initialWeightG: createWeightSchema(formatter).nullable(),
    targetLossPct: targetLossSchema,
    targetAgeDays: targetAgeSchema,
    notes: noteSchema,
  });
}

export type BatchFormValues = ReturnType<typeof toBatchFormValues>;

export function toBatchFormValues(input: BatchInput, { locale }: Formatter) {
  return {
    name: input.name,
    kind: input.kind,
    startedAt: input.startedAt,
    initialWeightG: toWeightText(input.initialWeightG, locale),
    targetLossPct: toNumberText(input.targetLossPct, locale),
    targetAgeDays: toNumberText(input.targetAgeDays, locale),
    notes: input.notes,
  };
}

export function createBatchFormSchema(formatter: Formatter, now: Date, storedInput: BatchInput) {
  const { locale } = formatter;
  return createFormSchema(
    (values: BatchFormValues) => ({
      ...values,
      initialWeightG: parseWeightText(values.initialWeightG, locale, storedInput.initialWeightG),
      targetLossPct: parsePctText(values.targetLossPct, locale, storedInput.targetLossPct),
      targetAgeDays: parseNumberText(values.targetAgeDays, locale, t('common.daysUnit')),
    }),
    createBatchSchema(formatter, now, storedInput.startedAt),
  );
}

export function createInputFromTemplate(template: RecipeInput, now: Date): BatchInput {
  const { name, kind, targetLossPct, targetAgeDays, body } = template;
  const startedAt = toLocalDate(now);
  return { name, kind, startedAt, initialWeightG: null, targetLossPct, targetAgeDays, notes: body };
}

const TEMPLATE_TEXT_FIELDS = ['name', 'notes', 'targetLossPct', 'targetAgeDays'] as const;

/** Fills the form from the values of a template. Text that the user typed is kept. */
export function applyTemplateChange(
  values: BatchFormValues,
  previousTemplateValues: BatchFormValues,
  nextTemplateValues: BatchFormValues,
): BatchFormValues {
  const nextValues = { ...values, kind: nextTemplateValues.kind };
  for (const name of TEMPLATE_TEXT_FIELDS) {
    const isTyped = values[name] !== '' && values[name] !== previousTemplateValues[name];
    if (!isTyped) nextValues[name] = nextTemplateValues[name];
  }
  return nextValues;
}

/** Saving only these leaves alone what another screen wrote while the form was open. */
export function pickChangedFields(input: BatchInput, openedInput: BatchInput): Partial<BatchInput> {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) => value !== openedInput[name as keyof BatchInput],
    ),
  );
}
