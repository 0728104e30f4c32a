import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { calendarRemovals } from './schema';

export type CalendarRemoval = typeof calendarRemovals.$inferSelect;

export function listCalendarRemovals(db: Db): Promise<CalendarRemoval[]> {
  return db.select().from(calendarRemovals);
}

/** Queues the calendar event of `rule`, if it has one. */
export async function queueCalendarRemoval(
  db: Db,
  { id, calendarEventId }: { id: string; calendarEventId: string | null },
): Promise<void> {
  if (calendarEventId === null) return;
  await db.insert(calendarRemovals).values({ calendarEventId, ruleId: id }).onConflictDoNothing();
}

export async function deleteCalendarRemoval(db: Db, calendarEventId: string): Promise<void> {
  await db.delete(calendarRemovals).where(eq(calendarRemovals.calendarEventId, calendarEventId));
}
