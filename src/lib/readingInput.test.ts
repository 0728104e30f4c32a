import { parseInput } from './errors';
import {
  createEmptyReadingInput,
  createReadingFormSchema,
  toReadingFormValues,
} from './readingInput';
import { createTestFormatter } from '../../tests/support/formatter';

function parseForm(values, { locale = {}, storedValues = {} } = {}) {
  const formatter = createTestFormatter(locale);
  const storedInput = { ...createEmptyReadingInput(new Date().toISOString()), ...storedValues };
  const rules = { formatter, now: new Date(), startedAt: '2026-12-01' };
  const formValues = { ...toReadingFormValues(storedInput, formatter), ...values };
  return parseInput(createReadingFormSchema(rules, storedInput), formValues);
}

function getFieldErrors(values, options?) {
  try {
    parseForm(values, options);
    return {};
  } catch (error) {
    return error.fieldErrors;
  }
}

function createWeightText(amount: string, ounces = '') {
  return { weightG: { amount, ounces } };
}

it('stores a temperature and a humidity of 0 as values', () => {
  expect(parseForm({ tempC: '0', humidityPct: '0' })).toMatchObject({ tempC: 0, humidityPct: 0 });
});

it('shows 5.3 oz and 55 °F again after storing them', () => {
  const locale = { weightUnit: 'oz', tempUnit: 'F' };
  const typedValues = { ...createWeightText('5.3'), tempC: '55' };

  const input = parseForm(typedValues, { locale });

  expect(toReadingFormValues(input, createTestFormatter(locale))).toMatchObject(typedValues);
});

it('converts 4 lb 6 oz to grams', () => {
  const input = parseForm(createWeightText('4', '6'), { locale: { weightUnit: 'lb_oz' } });

  expect(input.weightG).toBeCloseTo(1984.47, 2);
});

it('keeps the stored weight when only the note changes', () => {
  const options = { locale: { weightUnit: 'oz' }, storedValues: { weightG: 2000 } };

  expect(parseForm({ note: 'Turned' }, options).weightG).toBe(2000);
});

it('accepts the unit after a number', () => {
  const values = { ...createWeightText('1800 g'), tempC: '12.5 °C', humidityPct: '76%' };

  expect(parseForm(values)).toMatchObject({ weightG: 1800, tempC: 12.5, humidityPct: 76 });
});

it.each([
  ['140', 60],
  ['-4', -20],
])('accepts the bound %s °F', (text, expectedTempC) => {
  expect(parseForm({ tempC: text }, { locale: { tempUnit: 'F' } }).tempC).toBe(expectedTempC);
});

it('gives the temperature range in °F for 141 °F', () => {
  expect(getFieldErrors({ tempC: '141' }, { locale: { tempUnit: 'F' } })).toEqual({
    tempC: 'Temperature must be −4 °F to 140 °F',
  });
});

it('refuses negative ounces instead of subtracting them', () => {
  const fieldErrors = getFieldErrors(createWeightText('4', '-6'), {
    locale: { weightUnit: 'lb_oz' },
  });

  expect(fieldErrors.weightG).toMatch(/^Weight must be more than 0/);
});

it.each([
  [createWeightText('12abc'), { weightG: 'Enter a number' }],
  [createWeightText('2 kg'), { weightG: 'Enter a number' }],
  [createWeightText('0'), { weightG: 'Weight must be more than 0 and at most 100,000 g' }],
  [createWeightText('100001'), { weightG: 'Weight must be more than 0 and at most 100,000 g' }],
  [{ tempC: '-20.1' }, { tempC: 'Temperature must be −20 °C to 60 °C' }],
  [{ humidityPct: '100.1' }, { humidityPct: 'Humidity must be 0–100' }],
  [{ ph: '14.01' }, { ph: 'pH must be 0–14' }],
  [{ ph: '5.555' }, { ph: 'pH takes at most 2 decimals' }],
  [
    { note: 'No measure' },
    { weightG: 'Enter at least one of weight, temperature, humidity or pH' },
  ],
  [{ ph: '5', takenAt: '2027-01-11T18:09:01.000Z' }, { takenAt: 'That time is in the future' }],
  [
    { ph: '5', takenAt: '2026-11-30T23:59:00.000Z' },
    { takenAt: 'That is before the batch started on 1 Dec 2026' },
  ],
])('refuses %j', (values, expectedErrors) => {
  expect(getFieldErrors(values)).toEqual(expectedErrors);
});

it('accepts a time 5 minutes in the future', () => {
  expect(getFieldErrors({ ph: '5', takenAt: '2027-01-11T18:09:00.000Z' })).toEqual({});
});

it('refuses a note of 20,001 characters', () => {
  expect(getFieldErrors({ ph: '5', note: 'a'.repeat(20_001) })).toEqual({
    note: 'Use at most 20,000 characters',
  });
});

it('reports a malformed field and an out-of-range field together', () => {
  expect(Object.keys(getFieldErrors({ tempC: '1.2.3', humidityPct: '120' }))).toEqual([
    'tempC',
    'humidityPct',
  ]);
});
