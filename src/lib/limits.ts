export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 20_000;
export const MAX_WEIGHT_G = 100_000;
export const TEMP_RANGE_C = { min: -20, max: 60 };
export const HUMIDITY_RANGE_PCT = { min: 0, max: 100 };
export const PH_RANGE = { min: 0, max: 14 };
export const TARGET_LOSS_RANGE_PCT = { min: 1, max: 70 };
export const TARGET_AGE_RANGE_DAYS = { min: 1, max: 3650 };
export const REPEAT_RANGE_DAYS = { min: 1, max: 60 };
export const RATING_RANGE = { min: 1, max: 5 };
export const FUTURE_TOLERANCE_MS = 5 * 60_000;

export interface NumberRange {
  min: number;
  max: number;
}
