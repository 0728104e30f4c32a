import { z } from 'zod';

import { t } from '@/i18n';

import { toLocalDate } from './dates';
import type { Formatter } from './formatter';
import {
  FUTURE_TOLERANCE_MS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_G,
  type NumberRange,
  TARGET_AGE_RANGE_DAYS,
  TARGET_LOSS_RANGE_PCT,
} from './limits';
import type { IsoDateTime, LocalDate } from './model';

/** Counts code points as SQLite's length() does, so an emoji is not two characters. */
function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && Array.from(text).length <= maxLength;
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), t('validation.tooLong', { maxLength }));
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, t('validation.nameRequired'));
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

function createNumberSchema(emptyMessage: string = t('validation.notANumber')) {
  return z.number({
    error: (issue) => (issue.input === null ? emptyMessage : t('validation.notANumber')),
  });
}

export function createRangeSchema({ min, max }: NumberRange, message: string) {
  return createNumberSchema(message).min(min, message).max(max, message);
}

export function createIntegerRangeSchema(range: NumberRange, message: string) {
  return createRangeSchema(range, message).refine(Number.isInteger, message);
}

export function createWeightSchema(formatter: Formatter) {
  const message = t('validation.weightRange', { max: formatter.formatWeight(MAX_WEIGHT_G) });
  return createNumberSchema(t('validation.weightRequired'))
    .positive(message)
    .max(MAX_WEIGHT_G, message);
}

export const targetLossSchema = createRangeSchema(
  TARGET_LOSS_RANGE_PCT,
  t('validation.targetLossRange', TARGET_LOSS_RANGE_PCT),
).nullable();

export const targetAgeSchema = createIntegerRangeSchema(
  TARGET_AGE_RANGE_DAYS,
  t('validation.targetAgeRange', TARGET_AGE_RANGE_DAYS),
).nullable();

export function createPastTimeSchema(now: Date) {
  return z.iso
    .datetime()
    .refine(
      (time) => Date.parse(time) <= now.getTime() + FUTURE_TOLERANCE_MS,
      t('validation.futureTime'),
    );
}

export interface EntryRules {
  formatter: Formatter;
  now: Date;
  /** The start date of the batch. */
  startedAt: LocalDate;
  /** The stored time of an edited entry, which stays valid after a change of time zone. */
  storedTime?: IsoDateTime;
}

/** The time of a reading, an adjustment or a journal note. */
export function createEntryTimeSchema({ formatter, now, startedAt, storedTime }: EntryRules) {
  return createPastTimeSchema(now).refine(
    (time) => time === storedTime || toLocalDate(time) >= startedAt,
    t('validation.beforeStart', { date: formatter.formatDate(startedAt) }),
  );
}

/**
 * Joins the conversion of a form's text to the schema that the use case applies, so that each rule
 * is declared once. Both sides use the same field names, which puts each error under its field.
 */
export function createFormSchema<FormValues, Input, Output>(
  toInput: (values: FormValues) => NoInfer<Input>,
  inputSchema: z.ZodType<Output, Input>,
): z.ZodType<Output, FormValues> {
  return z.preprocess(toInput, inputSchema);
}
