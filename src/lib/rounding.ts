/** Significant digits that survive the arithmetic of a unit conversion or a percentage. */
const RELIABLE_DIGIT_COUNT = 12;

/** Rounds half away from zero, so that 34.949999999999996 (exactly 34.95) gives 35.0. */
export function roundDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(RELIABLE_DIGIT_COUNT)));
  return magnitude === 0 ? 0 : (Math.sign(value) * magnitude) / scale;
}
