import {
  type CalendarRemoval,
  deleteCalendarRemoval,
  listCalendarRemovals,
  queueCalendarRemoval,
} from '@/db/calendarRemovals';
import {
  listNamedRules,
  listRulesWithoutEvent,
  type NamedRule,
  updateRuleRow,
} from '@/db/reminderRules';
import { t } from '@/i18n';
import { getTaskName } from '@/lib/reminderText';
import type { WritableCalendar } from '@/services/calendar/calendarService';

import type { CalendarFailure } from './reminderSyncStore';
import type { AppContext } from '../appContext';

/** The chosen calendar may have been deleted, or may come from the backup of another phone. */
export function chooseCalendar(calendars: WritableCalendar[], calendarId: string | null) {
  return (
    calendars.find(({ id }) => id === calendarId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0]
  );
}

/** Shows the system prompt if needed. Returns null when events can be created. */
export async function requestCalendarAccess(app: AppContext): Promise<CalendarFailure | null> {
  const { calendar } = app.services;
  try {
    if (!(await calendar.requestPermission())) return 'denied';
    return (await calendar.listWritableCalendars()).length === 0 ? 'noCalendar' : null;
  } catch {
    return 'rejected';
  }
}

async function removeEvent(app: AppContext, { calendarEventId, ruleId }: CalendarRemoval) {
  await app.services.calendar.removeEvent(calendarEventId, ruleId);
  await app.database.runTransaction((db) => deleteCalendarRemoval(db, calendarEventId));
}

const EVENT_FIELDS = [
  'active',
  'copyToCalendar',
  'batchName',
  'task',
  'customText',
  'nextAt',
  'repeatDays',
  'endsOn',
] as const;

async function createEvent(app: AppContext, calendarId: string, rule: NamedRule): Promise<void> {
  const { id, nextAt, repeatDays, endsOn, batchName } = rule;
  const title = t('reminders.calendar.eventTitle', { task: getTaskName(rule), name: batchName });
  const event = { ruleId: id, title, nextAt, repeatDays, endsOn };
  const calendarEventId = await app.services.calendar.createEvent(calendarId, event);

  await app.database.runTransaction(async (db) => {
    // A write during the device call outdates the event, and has queued another reconciliation.
    const [currentRule] = await listNamedRules(db, [id]);
    if (EVENT_FIELDS.every((field) => currentRule?.[field] === rule[field])) {
      await updateRuleRow(db, id, { calendarEventId });
    } else {
      await queueCalendarRemoval(db, { id, calendarEventId });
    }
  });
}

/** One event that the calendar refuses must not block the others. */
async function runEach<Item>(items: Item[], run: (item: Item) => Promise<void>): Promise<boolean> {
  let isComplete = true;
  for (const item of items) {
    try {
      await run(item);
    } catch {
      isComplete = false;
    }
  }
  return isComplete;
}

async function updateEvents(app: AppContext): Promise<CalendarFailure | null> {
  const { calendar } = app.services;
  const [removals, rules] = await app.database.read(async (db) => {
    return [await listCalendarRemovals(db), await listRulesWithoutEvent(db)] as const;
  });
  if (removals.length === 0 && rules.length === 0) return null;
  // Removals wait without a message, which someone who withdrew the permission could never clear.
  if (!(await calendar.hasPermission())) return rules.length > 0 ? 'denied' : null;

  const areRemoved = await runEach(removals, (removal) => removeEvent(app, removal));
  if (rules.length === 0) return areRemoved ? null : 'rejected';

  const calendars = await calendar.listWritableCalendars();
  const target = chooseCalendar(calendars, app.settingsStore.getState().calendarId);
  if (!target) return 'noCalendar';
  const areCreated = await runEach(rules, (rule) => createEvent(app, target.id, rule));
  return areRemoved && areCreated ? null : 'rejected';
}

/** Removes the queued events and creates the missing ones. It never rejects. */
export async function reconcileCalendar(app: AppContext): Promise<void> {
  const calendarFailure = await updateEvents(app).catch(() => 'rejected' as const);
  app.reminderSyncStore.setState({ calendarFailure });
}
