import { z } from 'zod';

import { t } from '@/i18n';

import { createFormSchema, createPastTimeSchema } from './fieldSchemas';
import type { Formatter } from './formatter';
import type { IsoDateTime, Reading } from './model';
import { parsePctText, parseTemperatureText } from './numberFields';
import { createMeasureSchemas } from './readingInput';

export interface ClimateInput extends Pick<Reading, 'takenAt' | 'tempC' | 'humidityPct'> {
  batchIds: string[];
}

export interface ClimateFormValues {
  takenAt: IsoDateTime;
  tempC: string;
  humidityPct: string;
  batchIds: string[];
}

/** The rules that hold for every batch. Each reading is then checked against its own batch. */
export function createClimateSchema(formatter: Formatter, now: Date) {
  const { tempC, humidityPct } = createMeasureSchemas(formatter);
  return z
    .object({
      takenAt: createPastTimeSchema(now),
      tempC,
      humidityPct,
      batchIds: z.array(z.string()).min(1, t('today.climate.batchRequired')),
    })
    .refine((input) => input.tempC !== null || input.humidityPct !== null, {
      path: ['tempC'],
      error: t('today.climate.measureRequired'),
    });
}

export function createClimateFormSchema(formatter: Formatter, now: Date) {
  return createFormSchema(
    (values: ClimateFormValues) => ({
      ...values,
      tempC: parseTemperatureText(values.tempC, formatter.locale),
      humidityPct: parsePctText(values.humidityPct, formatter.locale),
    }),
    createClimateSchema(formatter, now),
  );
}

/** The batches of the last entry that are still active, or every active batch when none is. */
export function getInitialClimateSelection(
  activeBatchIds: string[],
  lastBatchIds: string[] | null,
): string[] {
  const lastSelection = new Set(lastBatchIds);
  const batchIds = activeBatchIds.filter((batchId) => lastSelection.has(batchId));
  return batchIds.length > 0 ? batchIds : activeBatchIds;
}
