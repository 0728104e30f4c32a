import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDateTime, LocalDate } from './model';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export type DateValue = Date | IsoDateTime | LocalDate;

/** A LocalDate becomes local midnight; `new Date` would read it as UTC and shift the day. */
export function toDate(value: DateValue): Date {
  if (typeof value !== 'string') return value;
  return value.includes('T') ? new Date(value) : parseISO(value);
}

export function toLocalDate(value: DateValue): LocalDate {
  return lightFormat(toDate(value), 'yyyy-MM-dd');
}

export function countCalendarDays(from: DateValue, to: DateValue): number {
  return differenceInCalendarDays(toDate(to), toDate(from));
}
