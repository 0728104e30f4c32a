import { addMinutes } from 'date-fns/addMinutes';
import { endOfDay } from 'date-fns/endOfDay';
// On iOS, the object API of the root export cannot look an event up by the id that it returns.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import { toDate } from '@/lib/dates';

import type { CalendarEventInput, CalendarService, WritableCalendar } from './calendarService';

const EVENT_DURATION_MINUTES = 15;
/** Of iOS and of Android. */
const NOT_FOUND_CODES: unknown[] = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

async function listWritableCalendars(): Promise<WritableCalendar[]> {
  // Without an entity type, iOS also requires the Reminders permission.
  const allCalendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const calendars = allCalendars.filter(({ allowsModifications }) => allowsModifications);
  if (calendars.length === 0) return [];
  const defaultCalendar =
    Platform.OS === 'ios'
      ? await Calendar.getDefaultCalendarAsync()
      : calendars.find(({ isPrimary }) => isPrimary);
  return calendars.map(({ id, title, source }) => ({
    id,
    title,
    accountName: source.name,
    isDefault: id === defaultCalendar?.id,
  }));
}

/**
 * On Android, expo-calendar stores DTEND instead of DURATION for a series that is created with an
 * end, and the calendar provider then takes the first occurrence for the last. An update without
 * `endDate` keeps DURATION, and its `startDate` makes the provider expand the occurrences again.
 */
async function createBoundedAndroidSeries(
  calendarId: string,
  details: Partial<Calendar.Event>,
  recurrenceRule: Calendar.RecurrenceRule,
): Promise<string> {
  const { frequency, interval } = recurrenceRule;
  const eventId = await Calendar.createEventAsync(calendarId, {
    ...details,
    recurrenceRule: { frequency, interval },
  });
  try {
    await Calendar.updateEventAsync(eventId, { startDate: details.startDate, recurrenceRule });
  } catch (error) {
    await Calendar.deleteEventAsync(eventId);
    throw error;
  }
  return eventId;
}

function createEvent(calendarId: string, event: CalendarEventInput): Promise<string> {
  const { ruleId, title, nextAt, repeatDays, endsOn } = event;
  const startDate = toDate(nextAt);
  const details = {
    title,
    startDate,
    endDate: addMinutes(startDate, EVENT_DURATION_MINUTES),
    notes: t('reminders.calendar.eventNotes', { ruleId }),
  };
  if (repeatDays === null) return Calendar.createEventAsync(calendarId, details);

  const recurrenceRule = {
    frequency: Calendar.Frequency.DAILY,
    interval: repeatDays,
    ...(endsOn !== null && { endDate: endOfDay(toDate(endsOn)) }),
  };
  return Platform.OS === 'android' && endsOn !== null
    ? createBoundedAndroidSeries(calendarId, details, recurrenceRule)
    : Calendar.createEventAsync(calendarId, { ...details, recurrenceRule });
}

async function findEvent(eventId: string): Promise<Calendar.Event | null> {
  try {
    return await Calendar.getEventAsync(eventId);
  } catch (error) {
    if (error instanceof Error && 'code' in error && NOT_FOUND_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

async function removeEvent(eventId: string, ruleId: string): Promise<void> {
  // An Android event id is a row number, which after a restore can belong to any other event.
  const event = await findEvent(eventId);
  if (event?.notes?.includes(ruleId)) {
    await Calendar.deleteEventAsync(eventId, { futureEvents: true });
  }
}

export function createDeviceCalendar(): CalendarService {
  return {
    hasPermission: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
    requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
    listWritableCalendars,
    createEvent,
    removeEvent,
  };
}
