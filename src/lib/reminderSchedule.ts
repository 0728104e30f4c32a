import { lightFormat } from 'date-fns/lightFormat';

import { MS_PER_DAY, MS_PER_MINUTE } from './dates';
import type { IsoDateTime, LocalDate, ReminderRule } from './model';

// A date is a day number here (days since 1970-01-01), so that a step of `repeatDays` is an integer
// addition that daylight saving cannot disturb, and is cheap enough to run over every rule.

export type RuleSchedule = Pick<ReminderRule, 'nextAt' | 'timeOfDay' | 'repeatDays' | 'endsOn'>;

export interface RuleWithHistory extends ReminderRule {
  /** The earliest completed occurrence. */
  firstOccurrenceAt: IsoDateTime | null;
  lastCompletedAt: IsoDateTime | null;
}

/** The end of the 24-hour span of UTC offsets that covers Hawaii (-10) to New Zealand (+13:45). */
const MAX_UTC_OFFSET_MS = (13 * 60 + 45) * MS_PER_MINUTE;

export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

function parseMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

function parseDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

function getLocalDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** A time that daylight saving skips resolves to the hour after it. */
function createLocalTime(dayNumber: number, timeOfDay: string): Date {
  return new Date(1970, 0, 1 + dayNumber, 0, parseMinuteOfDay(timeOfDay));
}

/** The calendar date that `occurrenceAt` had in the time zone where it was calculated. */
function getOccurrenceDayNumber(occurrenceAt: IsoDateTime, timeOfDay: string): number {
  const time = new Date(occurrenceAt);
  const localDayNumber = getLocalDayNumber(time);
  if (createLocalTime(localDayNumber, timeOfDay).getTime() === time.getTime()) {
    return localDayNumber;
  }
  const midnightMs = time.getTime() - parseMinuteOfDay(timeOfDay) * MS_PER_MINUTE;
  return Math.floor((midnightMs + MAX_UTC_OFFSET_MS) / MS_PER_DAY);
}

export function createOccurrence(date: LocalDate, timeOfDay: string): Date {
  return createLocalTime(parseDayNumber(date), timeOfDay);
}

/** Moves an occurrence that was calculated in another time zone to `timeOfDay` in the current one. */
export function alignOccurrence(occurrenceAt: IsoDateTime, timeOfDay: string): Date {
  return createLocalTime(getOccurrenceDayNumber(occurrenceAt, timeOfDay), timeOfDay);
}

/** The first occurrence later than `after`, which may be `nextAt` itself; null when none is left. */
export function findOccurrenceAfter(rule: RuleSchedule, after: Date): Date | null {
  const { nextAt, timeOfDay, repeatDays, endsOn } = rule;
  let dayNumber = getOccurrenceDayNumber(nextAt, timeOfDay);
  if (repeatDays !== null) {
    const elapsedDayCount = Math.max(0, getLocalDayNumber(after) - dayNumber);
    dayNumber += Math.ceil(elapsedDayCount / repeatDays) * repeatDays;
    if (createLocalTime(dayNumber, timeOfDay) <= after) dayNumber += repeatDays;
  }
  if (endsOn !== null && dayNumber > parseDayNumber(endsOn)) return null;
  const occurrence = createLocalTime(dayNumber, timeOfDay);
  return occurrence > after ? occurrence : null;
}

/** The value of `nextAt` after Done: later than both `nextAt` and `now`. Null when the rule ends. */
export function getNextOccurrence(rule: RuleSchedule, now: Date): Date | null {
  const currentOccurrence = alignOccurrence(rule.nextAt, rule.timeOfDay);
  return findOccurrenceAfter(rule, currentOccurrence > now ? currentOccurrence : now);
}

/** The occurrences from `nextAt` on that lie between `from` and `until`, both included. */
export function listOccurrences(rule: RuleSchedule, from: Date, until: Date): Date[] {
  const occurrences: Date[] = [];
  let occurrence = findOccurrenceAfter(rule, new Date(from.getTime() - 1));
  while (occurrence !== null && occurrence <= until) {
    occurrences.push(occurrence);
    occurrence = findOccurrenceAfter(rule, occurrence);
  }
  return occurrences;
}

/** An occurrence is stale once Done, Skip or an edit has moved `nextAt` past it. */
export function isStaleOccurrence(
  { nextAt, timeOfDay }: RuleSchedule,
  occurrenceAt: IsoDateTime,
): boolean {
  return alignOccurrence(occurrenceAt, timeOfDay) < alignOccurrence(nextAt, timeOfDay);
}

/** `nextAt` for a rule that starts or resumes: a repeating rule skips what has already passed. */
export function getStartOccurrence(rule: RuleSchedule, now: Date): Date | null {
  return rule.repeatDays === null
    ? alignOccurrence(rule.nextAt, rule.timeOfDay)
    : findOccurrenceAfter(rule, now);
}
