import type { ReminderRule } from '@/lib/model';

export interface WritableCalendar {
  id: string;
  title: string;
  /** Tells calendars with the same title apart. */
  accountName: string;
  isDefault: boolean;
}

export type CalendarEventInput = Pick<ReminderRule, 'nextAt' | 'repeatDays' | 'endsOn'> & {
  ruleId: string;
  title: string;
};

/** An edit removes the event and creates another, because iOS updates one occurrence only. */
export interface CalendarService {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the user has refused for good. */
  requestPermission(): Promise<boolean>;
  listWritableCalendars(): Promise<WritableCalendar[]>;
  /** Creates one event for the whole series, and returns its id. */
  createEvent(calendarId: string, event: CalendarEventInput): Promise<string>;
  /** Does nothing when the event is gone, or was not created for `ruleId`. */
  removeEvent(eventId: string, ruleId: string): Promise<void>;
}
