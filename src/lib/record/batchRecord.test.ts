import { createBatchRecord } from './batchRecord';
import { createTestFormatter } from '../../../tests/support/formatter';
import {
  createReading,
  createReadings,
  createRecipe,
  createRecordSource,
  RECORD_NOW,
} from '../../../tests/support/recordFixtures';
import { setTimeZone } from '../../../tests/support/time';

function createRecord(overrides, { locale = {}, itemLimit = Infinity } = {}) {
  const source = createRecordSource(overrides);
  return createBatchRecord(source, createTestFormatter(locale), RECORD_NOW, itemLimit);
}

function findSection(record, title: string) {
  return record.sections.find((section) => section.title === title);
}

it('states the baseline, the loss and the targets on the cover', () => {
  const { cover } = createRecord({
    batch: { stage: 'aging', initialWeightG: 2000, targetLossPct: 35, targetAgeDays: 204 },
    readings: [createReading({ takenAt: '2026-12-01T12:00:00.000Z', weightG: 1301 })],
  });

  expect(cover).toEqual({
    title: 'Alpine wheel',
    subtitle: 'Cheese · Aging',
    figures: [
      { label: 'Weight loss', value: '35.0%' },
      { label: 'Starting weight', value: '2,000 g', detail: '1 Oct 2026' },
      { label: 'Latest weight', value: '1,301 g', detail: '1 Dec 2026' },
      { label: 'Age', value: '102 days', detail: 'since 1 Oct 2026' },
    ],
    targets: [
      { title: 'Target loss 35%', detail: 'Target weight 1,300 g · target reached', fraction: 1 },
      { title: 'Target age 204 days', detail: 'Day 102 of 204 · 23 Apr 2027', fraction: 0.5 },
    ],
  });
});

it('keeps the start date 20 April in America/Los_Angeles', () => {
  setTimeZone('America/Los_Angeles');
  const record = createRecord({ batch: { startedAt: '2027-04-20' } });

  expect(findSection(record, 'Stage history').items[0].value).toBe('20 Apr 2027');
  expect(record.cover.figures[1].detail).toBe('20 Apr 2027');
});

it('leaves out the sections without content', () => {
  expect(createRecord({}).sections.map(({ title }) => title)).toEqual([
    'Stage history',
    'Readings',
  ]);
});

it("formats readings in the user's units", () => {
  const readings = [createReading({ weightG: 907, tempC: 12.5, humidityPct: 80, ph: 5.3 })];
  const locale = { weightUnit: 'lb_oz', tempUnit: 'F' };
  const record = createRecord({ batch: { initialWeightG: 1000 }, readings }, { locale });

  expect(findSection(record, 'Readings').items).toEqual([
    {
      date: '1 Oct 2026, 13:00',
      values: ['0', '2 lb 0 oz', '9.3%', '54.5 °F', '80%', '5.30'],
      note: '',
    },
  ]);
});

it('shows zero as a value, and leaves out the columns that were never measured', () => {
  const record = createRecord({ readings: [createReading({ tempC: 0, humidityPct: 0 })] });

  expect(findSection(record, 'Readings')).toMatchObject({
    columns: ['Day', 'Temperature', 'Humidity'],
    items: [{ values: ['0', '0 °C', '0%'] }],
  });
});

it('carries the loss through a cut: 30.0%, 30.0%, then 35.0%', () => {
  const cut = { type: 'cut', weightBeforeG: 840, weightAfterG: 700, note: '' };
  const record = createRecord({
    batch: { initialWeightG: 1200 },
    readings: [createReading({ weightG: 840 }), createReading({ weightG: 650, sequence: 3 })],
    adjustments: [{ ...cut, takenAt: '2026-10-01T12:00:00.000Z', sequence: 2 }],
  });

  expect(findSection(record, 'Readings').items.map(({ values }) => values[2])).toEqual([
    '30.0%',
    '35.0%',
  ]);
  expect(findSection(record, 'Weight adjustments').items[0].values).toEqual([
    'Cut',
    '840 g',
    '700 g',
    '30.0%',
  ]);
  expect(record.cover.figures[0]).toMatchObject({ value: '35.0%', detail: 'after adjustments' });
});

it('includes only the curves with two or more points', () => {
  const readings = [createReading({ tempC: 11, ph: 5 }), createReading({ tempC: 13, sequence: 2 })];

  expect(findSection(createRecord({ readings }), 'Curves').items).toMatchObject([
    { curve: { kind: 'temperature' }, range: '11 °C to 13 °C' },
  ]);
});

it('includes the rating and the tasting note', () => {
  const record = createRecord({ batch: { rating: 4, tastingNote: 'Nutty' } });

  expect(findSection(record, 'Tasting').items).toEqual([
    { heading: '★★★★☆ Rated 4 of 5', text: 'Nutty' },
  ]);
});

it('counts the completed tasks', () => {
  const taskCounts = [
    { task: 'turn', customText: null, completionCount: 24 },
    { task: 'custom', customText: 'Pierce', completionCount: 1 },
  ];

  expect(findSection(createRecord({ taskCounts }), 'Tasks done').items).toEqual([
    { label: 'Turn the wheel', value: '24 times' },
    { label: 'Pierce', value: 'Once' },
  ]);
});

it('includes the targets, the method and the reminders of the recipe', () => {
  const recipe = createRecipe({
    targetLossPct: 12,
    body: 'Warm the milk.',
    defaultReminders: [
      { task: 'turn', customText: null, offsetDays: 1, repeatDays: 2 },
      { task: 'weigh', customText: null, offsetDays: 7, repeatDays: null },
    ],
  });

  expect(findSection(createRecord({ recipe }), 'Recipe').items).toEqual([
    { heading: 'House tomme', text: 'Cheese · Target loss 12%' },
    { heading: 'Ingredients and method', text: 'Warm the milk.' },
    { heading: 'Reminders', text: 'Turn the wheel: every 2 days from day 1\nWeigh in: on day 7' },
  ]);
});

it('applies itemLimit to the table and not to the curves', () => {
  const record = createRecord({ readings: createReadings(50) }, { itemLimit: 10 });

  expect(findSection(record, 'Readings').items).toHaveLength(10);
  expect(findSection(record, 'Readings').omittedCount).toBe(40);
  expect(findSection(record, 'Curves').items[0].curve.points).toHaveLength(50);
});
