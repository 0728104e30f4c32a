import type {
  CalendarEventInput,
  CalendarService,
  WritableCalendar,
} from '@/services/calendar/calendarService';

export interface FakeCalendar extends CalendarService {
  permission: 'granted' | 'denied' | 'undetermined';
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Makes every call that needs the permission reject. */
  isFailing: boolean;
  calendars: WritableCalendar[];
  events: (CalendarEventInput & { id: string; calendarId: string })[];
}

export function createFakeCalendar(): FakeCalendar {
  let eventCount = 0;

  function requireAccess() {
    if (calendar.permission !== 'granted') {
      throw new Error(`Calendar permission is ${calendar.permission}`);
    }
    if (calendar.isFailing) throw new Error('Injected calendar failure');
  }

  const calendar: FakeCalendar = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isFailing: false,
    calendars: [
      { id: 'family', title: 'Family', accountName: 'Shared', isDefault: false },
      { id: 'home', title: 'Home', accountName: 'This phone', isDefault: true },
    ],
    events: [],
    hasPermission: async () => calendar.permission === 'granted',
    async requestPermission() {
      if (calendar.permission === 'undetermined') calendar.permission = calendar.promptAnswer;
      return calendar.permission === 'granted';
    },
    async listWritableCalendars() {
      requireAccess();
      return calendar.calendars;
    },
    async createEvent(calendarId, event) {
      requireAccess();
      const id = `event-${++eventCount}`;
      calendar.events.push({ ...event, id, calendarId });
      return id;
    },
    async removeEvent(eventId, ruleId) {
      requireAccess();
      calendar.events = calendar.events.filter(
        (event) => event.id !== eventId || event.ruleId !== ruleId,
      );
    },
  };
  return calendar;
}
