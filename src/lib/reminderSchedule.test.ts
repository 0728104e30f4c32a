import { lightFormat } from 'date-fns/lightFormat';

import {
  alignOccurrence,
  getNextOccurrence,
  isStaleOccurrence,
  listOccurrences,
  toTimeOfDay,
} from './reminderSchedule';
import { setTimeZone } from '../../tests/support/time';

/** `localTime` is in the time zone at the time of the call. */
function createSchedule(localTime: string, repeatDays: number | null = 1, endsOn = null) {
  const time = new Date(localTime);
  return { nextAt: time.toISOString(), timeOfDay: toTimeOfDay(time), repeatDays, endsOn };
}

function formatLocal(time: Date | null) {
  return time && lightFormat(time, "yyyy-MM-dd'T'HH:mm");
}

describe('getNextOccurrence', () => {
  it.each([
    ['on time', '2027-01-11T08:00', '2027-01-13T08:00'],
    ['early', '2027-01-09T12:00', '2027-01-13T08:00'],
    ['late, before the time of a later occurrence', '2027-01-15T07:59', '2027-01-15T08:00'],
    ['late, at the time of a later occurrence', '2027-01-15T08:00', '2027-01-17T08:00'],
    ['a year late', '2028-01-11T09:00', '2028-01-12T08:00'],
  ])('keeps the 2-day series when Done is %s', (_case, now, expectedTime) => {
    const schedule = createSchedule('2027-01-11T08:00', 2);
    expect(formatLocal(getNextOccurrence(schedule, new Date(now)))).toBe(expectedTime);
  });

  it('returns null when repeatDays is null', () => {
    expect(getNextOccurrence(createSchedule('2027-01-12T08:00', null), new Date())).toBeNull();
  });

  it.each([
    ['2027-01-12', '2027-01-12T23:30'],
    ['2027-01-11', null],
  ])('treats endsOn %s as the last date', (endsOn, expectedTime) => {
    const schedule = createSchedule('2027-01-11T23:30', 1, endsOn);
    expect(formatLocal(getNextOccurrence(schedule, new Date()))).toBe(expectedTime);
  });

  it('keeps 08:00 when daylight saving starts', () => {
    setTimeZone('America/New_York');
    const next = getNextOccurrence(
      createSchedule('2027-03-13T08:00'),
      new Date('2027-03-13T08:01'),
    );
    expect(next.toISOString()).toBe('2027-03-14T12:00:00.000Z');
  });

  it('returns to 02:30 after Done on the day that skips that hour', () => {
    setTimeZone('America/New_York');
    const schedule = { ...createSchedule('2027-03-14T03:30'), timeOfDay: '02:30' };
    const next = getNextOccurrence(schedule, new Date('2027-03-14T09:00'));
    expect(formatLocal(next)).toBe('2027-03-15T02:30');
  });
});

describe('listOccurrences', () => {
  function listLocalTimes(schedule, from: string, until: string) {
    return listOccurrences(schedule, new Date(from), new Date(until)).map(formatLocal);
  }

  it('includes both bounds', () => {
    expect(
      listLocalTimes(createSchedule('2027-01-01T08:00', 5), '2027-01-06T08:00', '2027-01-11T08:00'),
    ).toEqual(['2027-01-06T08:00', '2027-01-11T08:00']);
  });

  it('lists nothing before nextAt', () => {
    expect(
      listLocalTimes(createSchedule('2027-01-11T08:00'), '2027-01-01T00:00', '2027-01-11T23:00'),
    ).toEqual(['2027-01-11T08:00']);
  });

  it('lists one occurrence on the day that skips timeOfDay', () => {
    setTimeZone('America/New_York');
    expect(
      listLocalTimes(createSchedule('2027-03-13T02:30'), '2027-03-13T00:00', '2027-03-15T23:00'),
    ).toEqual(['2027-03-13T02:30', '2027-03-14T03:30', '2027-03-15T02:30']);
  });

  it('lists one occurrence on the day that repeats timeOfDay', () => {
    setTimeZone('America/New_York');
    expect(
      listLocalTimes(createSchedule('2027-11-06T01:30'), '2027-11-07T00:00', '2027-11-07T23:00'),
    ).toEqual(['2027-11-07T01:30']);
  });
});

describe('after a change of time zone', () => {
  it.each([
    ['Europe/London', 'America/New_York'],
    ['Europe/London', 'Asia/Kolkata'],
    ['America/Los_Angeles', 'Australia/Sydney'],
    ['Pacific/Auckland', 'Pacific/Honolulu'],
    ['Pacific/Honolulu', 'Pacific/Auckland'],
  ])('keeps the date and timeOfDay from %s to %s', (fromZone, toZone) => {
    setTimeZone(fromZone);
    const { nextAt, timeOfDay } = createSchedule('2027-01-12T20:00');
    setTimeZone(toZone);
    expect(formatLocal(alignOccurrence(nextAt, timeOfDay))).toBe('2027-01-12T20:00');
  });

  it('does not treat the notification from the former zone as stale', () => {
    const { nextAt: notifiedAt } = createSchedule('2027-01-11T08:00');
    setTimeZone('America/New_York');
    expect(isStaleOccurrence(createSchedule('2027-01-11T08:00'), notifiedAt)).toBe(false);
  });
});
