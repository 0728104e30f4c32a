import type { TempUnit, WeightUnit } from './model';
import { roundDecimal } from './rounding';

export const GRAMS_PER_OUNCE = 28.349523125;
const OUNCES_PER_POUND = 16;

/** For `lb_oz`, `gramsPerUnit` is one pound and `decimalCount` applies to the ounces. */
export const WEIGHT_SCALES: Record<
  WeightUnit,
  { symbol: string; gramsPerUnit: number; decimalCount: number }
> = {
  g: { symbol: 'g', gramsPerUnit: 1, decimalCount: 1 },
  kg: { symbol: 'kg', gramsPerUnit: 1000, decimalCount: 3 },
  oz: { symbol: 'oz', gramsPerUnit: GRAMS_PER_OUNCE, decimalCount: 2 },
  lb_oz: { symbol: 'lb', gramsPerUnit: GRAMS_PER_OUNCE * OUNCES_PER_POUND, decimalCount: 1 },
};

/** Rounds before splitting, so that 907 g is 2 lb 0 oz and not 1 lb 16 oz. */
export function splitPounds(weightG: number): { pounds: number; ounces: number } {
  const { decimalCount } = WEIGHT_SCALES.lb_oz;
  const totalOunces = roundDecimal(weightG / GRAMS_PER_OUNCE, decimalCount);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  return { pounds, ounces: roundDecimal(totalOunces - pounds * OUNCES_PER_POUND, decimalCount) };
}

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  return unit === 'C' ? tempC : (tempC * 9) / 5 + 32;
}

export function convertToCelsius(temperature: number, unit: TempUnit): number {
  return unit === 'C' ? temperature : ((temperature - 32) * 5) / 9;
}
