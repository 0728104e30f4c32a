import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { t } from '@/i18n';

import { countCalendarDays } from './dates';
import type { Formatter } from './formatter';
import type { Batch, IsoDateTime, ReminderRule, Task } from './model';
import { joinParts } from './recordText';

/** An occurrence that is pending by the end of today, or one that was completed today. */
export interface TodayTask {
  rule: ReminderRule;
  batch: Pick<Batch, 'name' | 'kind' | 'stage'>;
  occurrenceAt: IsoDateTime;
  completionId: string | null;
  completedAt: IsoDateTime | null;
  /** The latest completion of this task on this batch, by any of its rules. */
  lastCompletedAt: IsoDateTime | null;
}

/** Later tasks are a separate group, so that "Mark all done" in the morning leaves the evening. */
export interface TaskGroupKey {
  task: Task;
  isLater: boolean;
}

export interface TaskCounts {
  taskCount: number;
  doneCount: number;
}

export interface TaskGroup extends TaskGroupKey, TaskCounts {
  /** The first page of the group. */
  tasks: TodayTask[];
}

export function getStartOfTomorrow(now: Date): Date {
  return startOfDay(addDays(now, 1));
}

export function getGroupId({ task, isLater }: TaskGroupKey): string {
  return `${task}:${isLater ? 'later' : 'due'}`;
}

export function sumTaskCounts(groups: TaskCounts[]): TaskCounts {
  return {
    taskCount: groups.reduce((sum, group) => sum + group.taskCount, 0),
    doneCount: groups.reduce((sum, group) => sum + group.doneCount, 0),
  };
}

export function getGroupTitle({ task, isLater }: TaskGroupKey): string {
  const taskName = task === 'custom' ? t('today.otherTasks') : t(`reminders.tasks.${task}`);
  return isLater ? t('today.laterGroup', { task: taskName }) : taskName;
}

/** "18:00", or "3 days late" for an occurrence of an earlier day. */
export function formatTaskTime(occurrenceAt: IsoDateTime, formatter: Formatter, now: Date): string {
  const dayCount = countCalendarDays(occurrenceAt, now);
  return dayCount > 0
    ? t('today.daysLate', { count: dayCount })
    : formatter.formatTime(occurrenceAt);
}

/** "Done at 07:52" or "Last turned yesterday", after the text of a custom task. */
export function formatTaskStatus(task: TodayTask, formatter: Formatter, now: Date): string {
  const { rule, completedAt, lastCompletedAt } = task;
  const lastDoneText = lastCompletedAt
    ? t(`today.lastDone.${rule.task}`, { when: formatter.formatDaysAgo(lastCompletedAt, now) })
    : t('today.neverDone');
  return joinParts([
    rule.customText,
    completedAt ? t('today.doneAt', { time: formatter.formatTime(completedAt) }) : lastDoneText,
  ]);
}

export function getTaskKey({ rule, occurrenceAt }: TodayTask): string {
  return `${rule.id}:${occurrenceAt}`;
}
