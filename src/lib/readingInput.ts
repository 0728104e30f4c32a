import { z } from 'zod';

import { t } from '@/i18n';

import {
  createEntryTimeSchema,
  createFormSchema,
  createRangeSchema,
  createWeightSchema,
  type EntryRules,
  noteSchema,
} from './fieldSchemas';
import type { Formatter } from './formatter';
import { HUMIDITY_RANGE_PCT, PH_RANGE, TEMP_RANGE_C } from './limits';
import type { IsoDateTime, Reading } from './model';
import {
  parseNumberText,
  parsePctText,
  parseTemperatureText,
  parseWeightText,
  toNumberText,
  toTemperatureText,
  toWeightText,
} from './numberFields';
import { roundDecimal } from './rounding';

export type ReadingInput = Omit<Reading, 'id' | 'batchId' | 'sequence'>;

const MEASURES = ['weightG', 'tempC', 'humidityPct', 'ph'] as const;

export function createEmptyReadingInput(takenAt: IsoDateTime): ReadingInput {
  return { takenAt, weightG: null, tempC: null, humidityPct: null, ph: null, note: '' };
}

export function createMeasureSchemas(formatter: Formatter) {
  const temperatureMessage = t('validation.temperatureRange', {
    min: formatter.formatTemperature(TEMP_RANGE_C.min),
    max: formatter.formatTemperature(TEMP_RANGE_C.max),
  });
  const humidityMessage = t('validation.humidityRange', HUMIDITY_RANGE_PCT);
  return {
    weightG: createWeightSchema(formatter).nullable(),
    tempC: createRangeSchema(TEMP_RANGE_C, temperatureMessage).nullable(),
    humidityPct: createRangeSchema(HUMIDITY_RANGE_PCT, humidityMessage).nullable(),
    ph: createRangeSchema(PH_RANGE, t('validation.phRange', PH_RANGE))
      .refine((ph) => ph === roundDecimal(ph, 2), t('validation.phDecimals'))
      .nullable(),
  };
}

export function createReadingSchema(rules: EntryRules) {
  return z
    .object({
      takenAt: createEntryTimeSchema(rules),
      ...createMeasureSchemas(rules.formatter),
      note: noteSchema,
    })
    .refine((input) => MEASURES.some((measure) => input[measure] !== null), {
      path: ['weightG'],
      error: t('validation.measureRequired'),
    });
}

export type ReadingFormValues = ReturnType<typeof toReadingFormValues>;

export function toReadingFormValues(input: ReadingInput, { locale }: Formatter) {
  return {
    takenAt: input.takenAt,
    weightG: toWeightText(input.weightG, locale),
    tempC: toTemperatureText(input.tempC, locale),
    humidityPct: toNumberText(input.humidityPct, locale),
    ph: toNumberText(input.ph, locale),
    note: input.note,
  };
}

export function createReadingFormSchema(rules: EntryRules, storedInput: ReadingInput) {
  const { locale } = rules.formatter;
  return createFormSchema(
    (values: ReadingFormValues) => ({
      ...values,
      weightG: parseWeightText(values.weightG, locale, storedInput.weightG),
      tempC: parseTemperatureText(values.tempC, locale, storedInput.tempC),
      humidityPct: parsePctText(values.humidityPct, locale, storedInput.humidityPct),
      ph: parseNumberText(values.ph, locale),
    }),
    createReadingSchema(rules),
  );
}
