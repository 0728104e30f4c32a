import { t } from '@/i18n';

import { countCalendarDays, toDate } from './dates';
import type { Formatter } from './formatter';
import type { IsoDateTime, ReminderRule } from './model';

export function getTaskName({
  task,
  customText,
}: Pick<ReminderRule, 'task' | 'customText'>): string {
  return customText ?? t(`reminders.tasks.${task}`);
}

export function isDue(nextAt: IsoDateTime, now: Date): boolean {
  return toDate(nextAt) <= now;
}

/** "Due since 08:00", "Due since yesterday", "Due for 3 days", or "Tomorrow, 18:00". */
export function formatDueText(nextAt: IsoDateTime, formatter: Formatter, now: Date): string {
  if (!isDue(nextAt, now)) return formatter.formatDayAndTime(nextAt, now);
  const dayCount = countCalendarDays(nextAt, now);
  return dayCount === 0
    ? t('reminders.dueSince', { time: formatter.formatTime(nextAt) })
    : t('reminders.dueForDays', { count: dayCount });
}

/** "Once", "Every day" or "Every 3 days until 25 Jan". */
export function formatRepeatText(
  { repeatDays, endsOn }: Pick<ReminderRule, 'repeatDays' | 'endsOn'>,
  formatter: Formatter,
  now: Date,
): string {
  if (repeatDays === null) return t('reminders.repeatOnce');
  const repeat = t('reminders.repeat', { count: repeatDays });
  if (endsOn === null) return repeat;
  return t('reminders.repeatUntil', { repeat, date: formatter.formatDate(endsOn, now) });
}

/** "Last done at 07:12" today, then "Last done yesterday" and "Last done 3 days ago". */
export function formatLastDoneText(
  completedAt: IsoDateTime | null,
  formatter: Formatter,
  now: Date,
): string {
  if (completedAt === null) return t('reminders.notDoneYet');
  return countCalendarDays(completedAt, now) === 0
    ? t('reminders.lastDoneAt', { time: formatter.formatTime(completedAt) })
    : t('reminders.lastDone', { when: formatter.formatDaysAgo(completedAt, now) });
}
