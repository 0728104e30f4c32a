import { createRecordGraphics } from '@/components/record/recordGraphics';
import { MS_PER_DAY } from '@/lib/dates';
import type { Batch, DeviceLocale, Reading, Recipe } from '@/lib/model';
import { createBatchRecord } from '@/lib/record/batchRecord';
import { getPaper } from '@/lib/record/paper';
import { renderRecordHtml } from '@/lib/record/recordHtml';
import type { RecordSource } from '@/lib/record/recordModel';
import { createLossModel, getWeightStatus } from '@/lib/weightLoss';

import { createTestFormatter } from './formatter';

export const RECORD_NOW = new Date('2027-01-11T12:00:00Z');
export const CHART_IMAGE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

const START_TIME = '2026-10-01T12:00:00.000Z';
const READING_SPAN_MS = 100 * MS_PER_DAY;
const NOTE_PARAGRAPHS = [
  'The rind is dry to the touch and smells of hazelnuts and warm hay. A little white bloom has started on the upper face, so I brushed it back and turned the wheel.',
  'Moved it one shelf down, where the air is steadier and the fan does not reach. The board was damp underneath; swapped it for a dry one.',
  'Firm at the edge and still springy in the middle. Next time I will cut the curd smaller, press it for two hours longer and start with a weaker brine, to see whether the rind stays thinner.',
];

/** Numbered paragraphs, of exactly `length` characters. */
export function createNote(length: number): string {
  let note = '';
  for (let index = 0; note.length < length; index++) {
    note += `Visit ${index + 1}. ${NOTE_PARAGRAPHS[index % NOTE_PARAGRAPHS.length]}\n\n`;
  }
  return `${note.slice(0, length - 1)}.`;
}

export function createReading(overrides: Partial<Reading>): Reading {
  const measures = { tempC: null, humidityPct: null, weightG: null, ph: null };
  const identity = { id: 'reading', batchId: 'batch', takenAt: START_TIME, sequence: 1 };
  return { ...identity, ...measures, note: '', ...overrides };
}

/** Each reading has all four measures and a weight of its own: 8,999 g, 8,998 g and so on. */
export function createReadings(readingCount: number): Reading[] {
  return Array.from({ length: readingCount }, (_, index) =>
    createReading({
      takenAt: new Date(
        Date.parse(START_TIME) + (index / readingCount) * READING_SPAN_MS,
      ).toISOString(),
      sequence: index + 1,
      weightG: 8999 - index,
      tempC: 11 + (index % 4),
      humidityPct: 78 + (index % 5),
      ph: 5.2 + (index % 3) / 10,
    }),
  );
}

export function createRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 'recipe',
    name: 'House tomme',
    kind: 'cheese',
    targetLossPct: null,
    targetAgeDays: null,
    body: '',
    defaultReminders: [],
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export type RecordOverrides = Partial<Omit<RecordSource, 'batch'>> & { batch?: Partial<Batch> };

export function createRecordSource({
  batch: fields,
  ...lists
}: RecordOverrides = {}): RecordSource {
  const { readings = [], adjustments = [] } = lists;
  const batch: Batch = {
    id: 'batch',
    name: 'Alpine wheel',
    kind: 'cheese',
    stage: 'prep',
    recipeId: null,
    initialWeightG: 9000,
    baselineAt: null,
    targetLossPct: null,
    targetAgeDays: null,
    startedAt: '2026-10-01',
    stageChangedAt: START_TIME,
    notes: '',
    rating: null,
    tastingNote: '',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...fields,
  };
  const weighings = readings.filter(({ weightG }) => weightG !== null);
  const model = createLossModel(batch, weighings[0] ?? null, adjustments);
  const weightStatus =
    model && getWeightStatus(model, weighings.at(-1) ?? null, batch.targetLossPct);
  const agingStartedAt = batch.stage === 'prep' ? null : START_TIME;
  return {
    batch: { ...batch, weightStatus, agingStartedAt, nextRule: null },
    stageEvents: [
      { id: 'event', batchId: 'batch', fromStage: null, toStage: 'prep', at: START_TIME },
    ],
    readings,
    adjustments,
    journalNotes: [],
    taskCounts: [],
    recipe: null,
    ...lists,
  };
}

/** The production HTML, with a one-pixel image in place of each captured chart. */
export function createRecordHtml(overrides: RecordOverrides, locale: Partial<DeviceLocale> = {}) {
  const source = createRecordSource(overrides);
  const formatter = createTestFormatter(locale);
  const chartImages = Object.fromEntries(
    ['loss', 'temperature', 'humidity', 'ph'].map((kind) => [kind, CHART_IMAGE_URI]),
  );
  return renderRecordHtml(
    createBatchRecord(source, formatter, RECORD_NOW),
    getPaper(formatter.locale.regionCode),
    createRecordGraphics(source.batch, chartImages),
  );
}
