import { parseDecimal } from './decimalInput';
import type { DeviceLocale } from './model';
import { roundDecimal } from './rounding';
import {
  convertFromCelsius,
  convertToCelsius,
  GRAMS_PER_OUNCE,
  splitPounds,
  WEIGHT_SCALES,
} from './units';

// Converts between the text of a field and its stored value. A parser returns null for an empty
// field and NaN for text that is not a number, which the schemas in fieldSchemas.ts report. It
// returns `storedValue` for unchanged text, so that editing a note never rounds a weight.

const TYPED_DECIMAL_COUNT = 2;

/** `ounces` is used by the unit `lb_oz` only, where `amount` is the pounds. */
export interface WeightText {
  amount: string;
  ounces: string;
}

export function toNumberText(
  value: number | null,
  locale: DeviceLocale,
  decimalCount = TYPED_DECIMAL_COUNT,
): string {
  if (value === null) return '';
  return String(roundDecimal(value, decimalCount)).replace('.', locale.decimalSeparator);
}

/** Accepts the unit of the field after the number, as in "1800 g" or "12%". */
export function parseNumberText(
  text: string,
  locale: DeviceLocale,
  unitSymbol = '',
): number | null {
  const trimmedText = text.trim().toLowerCase();
  if (trimmedText === '') return null;
  const hasSymbol = unitSymbol !== '' && trimmedText.endsWith(unitSymbol.toLowerCase());
  const numberText = hasSymbol ? trimmedText.slice(0, -unitSymbol.length) : trimmedText;
  return parseDecimal(numberText, locale.decimalSeparator) ?? NaN;
}

export function parsePctText(
  text: string,
  locale: DeviceLocale,
  storedValue: number | null = null,
): number | null {
  if (text === toNumberText(storedValue, locale)) return storedValue;
  return parseNumberText(text, locale, '%');
}

export function toTemperatureText(tempC: number | null, locale: DeviceLocale): string {
  return toNumberText(tempC === null ? null : convertFromCelsius(tempC, locale.tempUnit), locale);
}

export function parseTemperatureText(
  text: string,
  locale: DeviceLocale,
  storedValue: number | null = null,
): number | null {
  if (text === toTemperatureText(storedValue, locale)) return storedValue;
  const temperature = parseNumberText(text.replace('°', ''), locale, locale.tempUnit);
  return temperature === null ? null : convertToCelsius(temperature, locale.tempUnit);
}

export function toWeightText(weightG: number | null, locale: DeviceLocale): WeightText {
  if (weightG === null) return { amount: '', ounces: '' };
  if (locale.weightUnit === 'lb_oz') {
    const { pounds, ounces } = splitPounds(weightG);
    return { amount: String(pounds), ounces: toNumberText(ounces, locale) };
  }
  const { gramsPerUnit, decimalCount } = WEIGHT_SCALES[locale.weightUnit];
  const typedDecimalCount = Math.max(decimalCount, TYPED_DECIMAL_COUNT);
  return { amount: toNumberText(weightG / gramsPerUnit, locale, typedDecimalCount), ounces: '' };
}

export function parseWeightText(
  text: WeightText,
  locale: DeviceLocale,
  storedValue: number | null = null,
): number | null {
  const storedText = toWeightText(storedValue, locale);
  if (text.amount === storedText.amount && text.ounces === storedText.ounces) return storedValue;

  const { symbol, gramsPerUnit } = WEIGHT_SCALES[locale.weightUnit];
  const amount = parseNumberText(text.amount, locale, symbol);
  const ounces = parseNumberText(text.ounces, locale, WEIGHT_SCALES.oz.symbol);
  if (amount === null && ounces === null) return null;
  const partsG = [(amount ?? 0) * gramsPerUnit, (ounces ?? 0) * GRAMS_PER_OUNCE];
  // A negative part is returned alone, so that it is refused and not subtracted from the other.
  return partsG.find((partG) => partG < 0) ?? partsG.reduce((sumG, partG) => sumG + partG);
}
