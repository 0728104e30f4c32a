import { addDays } from 'date-fns/addDays';

import type { Db } from '@/db/database';
import { insertRule, listBatchRules, updateRuleRow } from '@/db/reminderRules';
import { countCalendarDays, toDate, toLocalDate } from '@/lib/dates';
import type { Batch, ReminderTemplate } from '@/lib/model';
import { DEFAULT_TIME_OF_DAY, OFFSET_RANGE_DAYS } from '@/lib/reminderInput';
import { createOccurrence, getStartOccurrence } from '@/lib/reminderSchedule';

import { updateRuleAndResetEvent } from './ruleWrites';
import type { AppContext } from '../appContext';

// The batch use cases call these inside their own transactions.

export async function insertRulesFromTemplates(
  app: AppContext,
  db: Db,
  batch: Batch,
  templates: ReminderTemplate[],
): Promise<void> {
  const { clock, createId } = app.services;
  const getDate = (offsetDays: number) => toLocalDate(addDays(toDate(batch.startedAt), offsetDays));
  for (const { task, customText, offsetDays, repeatDays, endOffsetDays } of templates) {
    const schedule = {
      nextAt: createOccurrence(getDate(offsetDays), DEFAULT_TIME_OF_DAY).toISOString(),
      timeOfDay: DEFAULT_TIME_OF_DAY,
      repeatDays,
      endsOn: endOffsetDays === undefined ? null : getDate(endOffsetDays),
    };
    const startOccurrence = getStartOccurrence(schedule, clock.now());
    await insertRule(db, {
      ...schedule,
      nextAt: startOccurrence?.toISOString() ?? schedule.nextAt,
      id: createId(),
      batchId: batch.id,
      task,
      customText,
      copyToCalendar: false,
      notificationId: null,
      calendarEventId: null,
      active: startOccurrence !== null,
      isPaused: false,
    });
  }
}

/** Pauses the active rules, and queues the removal of every calendar event of the batch. */
export async function deactivateBatchRules(db: Db, batchId: string): Promise<void> {
  for (const rule of await listBatchRules(db, batchId)) {
    const isPaused = rule.active || rule.isPaused;
    await updateRuleAndResetEvent(db, rule, { active: false, isPaused });
  }
}

/** Replaces the calendar events of the active rules, whose titles hold the name of the batch. */
export async function resetBatchEvents(db: Db, batchId: string): Promise<void> {
  for (const rule of await listBatchRules(db, batchId)) {
    if (rule.active) await updateRuleAndResetEvent(db, rule, {});
  }
}

/** The paused rules that have an occurrence left, each with its new `nextAt`. */
async function listResumableRules(db: Db, batchId: string, now: Date) {
  return (await listBatchRules(db, batchId)).flatMap((rule) => {
    const occurrence = rule.isPaused ? getStartOccurrence(rule, now) : null;
    return occurrence ? [{ id: rule.id, nextAt: occurrence.toISOString() }] : [];
  });
}

export async function countResumableRules(db: Db, batchId: string, now: Date): Promise<number> {
  return (await listResumableRules(db, batchId, now)).length;
}

export async function resumeBatchRules(db: Db, batchId: string, now: Date): Promise<void> {
  for (const { id, nextAt } of await listResumableRules(db, batchId, now)) {
    await updateRuleRow(db, id, { nextAt, active: true, isPaused: false });
  }
}

/** Every rule of the batch, dated from its first completed occurrence or else its next one. */
export async function listReminderTemplates(db: Db, batch: Batch): Promise<ReminderTemplate[]> {
  const rules = await listBatchRules(db, batch.id);
  function getOffsetDays(date: string) {
    const dayCount = countCalendarDays(batch.startedAt, date);
    return Math.min(Math.max(dayCount, OFFSET_RANGE_DAYS.min), OFFSET_RANGE_DAYS.max);
  }
  // In a batch that was entered late, a series that began at once is not meant to wait that long.
  function getFirstOffsetDays(firstAt: string, repeatDays: number | null) {
    const daysAfterEntry = countCalendarDays(batch.createdAt, firstAt);
    const hasBegunAtOnce =
      repeatDays !== null && daysAfterEntry >= 0 && daysAfterEntry <= repeatDays;
    return Math.min(getOffsetDays(firstAt), hasBegunAtOnce ? daysAfterEntry : Infinity);
  }
  return rules
    .map(({ task, customText, repeatDays, firstOccurrenceAt, nextAt, endsOn }) => ({
      task,
      customText,
      repeatDays,
      offsetDays: getFirstOffsetDays(firstOccurrenceAt ?? nextAt, repeatDays),
      ...(endsOn !== null && { endOffsetDays: getOffsetDays(endsOn) }),
    }))
    .sort((first, second) => first.offsetDays - second.offsetDays);
}
