import { format } from 'date-fns/format';

import { t } from '@/i18n';

import { countCalendarDays, type DateValue, toDate } from './dates';
import type { DeviceLocale } from './model';
import { roundDecimal } from './rounding';
import { convertFromCelsius, splitPounds, WEIGHT_SCALES } from './units';

export const NO_VALUE = '—';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];
const MAX_YEARLESS_DAYS = 182;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats figures and dates. `locale` carries the units that the user chose. */
export function createFormatter(locale: DeviceLocale) {
  const { decimalSeparator, tempUnit, weightUnit } = locale;
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(locale.regionCode ?? '');
  const dayPattern = isMonthFirst ? 'MMM d' : 'd MMM';
  const yearPattern = isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy';
  const tempSymbol = `°${tempUnit}`;

  function formatNumber(value: number, maxDecimalCount: number, minDecimalCount = 0): string {
    const roundedValue = roundDecimal(value, maxDecimalCount);
    const [integer = '', fraction = ''] = String(Math.abs(roundedValue)).split('.');
    const paddedFraction = fraction.padEnd(minDecimalCount, '0');
    return (
      (roundedValue < 0 ? '−' : '') +
      integer.replace(THOUSANDS_BOUNDARY, groupSeparator) +
      (paddedFraction && decimalSeparator + paddedFraction)
    );
  }

  function formatWeight(weightG: number): string {
    const { symbol, gramsPerUnit, decimalCount } = WEIGHT_SCALES[weightUnit];
    if (weightUnit !== 'lb_oz') {
      return `${formatNumber(weightG / gramsPerUnit, decimalCount)} ${symbol}`;
    }
    const { pounds, ounces } = splitPounds(weightG);
    const ouncesText = `${formatNumber(ounces, decimalCount)} ${WEIGHT_SCALES.oz.symbol}`;
    return pounds === 0 ? ouncesText : `${pounds} ${symbol} ${ouncesText}`;
  }

  /** "4 Jan". The year is left out only when `now` is given and is within half a year. */
  function formatDate(value: DateValue, now?: Date): string {
    const isNear =
      now !== undefined && Math.abs(countCalendarDays(now, value)) <= MAX_YEARLESS_DAYS;
    return format(toDate(value), isNear ? dayPattern : yearPattern);
  }

  function formatTime(value: DateValue): string {
    return format(toDate(value), locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  /** "Today", "Yesterday", "Tomorrow", "Mon 4 Jan", or "4 Jan 2025" beyond half a year. */
  function formatDay(value: DateValue, now: Date): string {
    const dayCount = countCalendarDays(now, value);
    if (dayCount === 0) return t('common.today');
    if (dayCount === -1) return t('common.yesterday');
    if (dayCount === 1) return t('common.tomorrow');
    const isNear = Math.abs(dayCount) <= MAX_YEARLESS_DAYS;
    return format(toDate(value), isNear ? `EEE ${dayPattern}` : yearPattern);
  }

  /** "today", "yesterday" or "7 days ago". */
  function formatDaysAgo(value: DateValue, now: Date): string {
    const dayCount = countCalendarDays(value, now);
    return dayCount <= 0 ? t('common.daysAgoToday') : t('common.daysAgo', { count: dayCount });
  }

  return {
    locale,
    tempSymbol,
    formatNumber,
    formatWeight,
    formatDate,
    formatTime,
    formatDay,
    formatDaysAgo,
    formatTemperature: (tempC: number) =>
      `${formatNumber(convertFromCelsius(tempC, tempUnit), 1)} ${tempSymbol}`,
    /** For humidity and targets, which need no trailing zero: "12%". */
    formatPct: (pct: number) => `${formatNumber(pct, 1)}%`,
    formatLoss: (lossPct: number | null) =>
      lossPct === null ? NO_VALUE : `${formatNumber(lossPct, 1, 1)}%`,
    formatPh: (ph: number) => formatNumber(ph, 2, 2),
    formatDayAndTime: (value: DateValue, now: Date) =>
      `${formatDay(value, now)}, ${formatTime(value)}`,
    /** "Monday 11 January". */
    formatLongDay: (value: DateValue) =>
      format(toDate(value), isMonthFirst ? 'EEEE, MMMM d' : 'EEEE d MMMM'),
  };
}
