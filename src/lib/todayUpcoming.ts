import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import { toLocalDate } from './dates';
import { type LocalDate, type ReminderRule, TASKS } from './model';
import { listOccurrences } from './reminderSchedule';
import { getStartOfTomorrow } from './todayTasks';

const UPCOMING_DAY_COUNT = 7;

export interface UpcomingTask extends Pick<ReminderRule, 'task' | 'customText'> {
  /** The name of one of the batches. */
  batchName: string;
  ruleCount: number;
}

/** Active rules with the same task and the same occurrences. */
export type SharedSchedule = UpcomingTask &
  Pick<ReminderRule, 'nextAt' | 'timeOfDay' | 'repeatDays' | 'endsOn'>;

export interface UpcomingDay {
  date: LocalDate;
  tasks: UpcomingTask[];
}

export function getUpcomingEnd(now: Date): Date {
  return endOfDay(addDays(now, UPCOMING_DAY_COUNT));
}

/** One entry for each task. `customText` is null when custom tasks with different texts merge. */
function mergeByTask(schedules: SharedSchedule[]): UpcomingTask[] {
  return TASKS.flatMap((task) => {
    const matches = schedules.filter((schedule) => schedule.task === task);
    const [first] = matches;
    if (!first) return [];
    const hasOneText = matches.every(({ customText }) => customText === first.customText);
    return {
      task,
      customText: hasOneText ? first.customText : null,
      batchName: first.batchName,
      ruleCount: matches.reduce((sum, { ruleCount }) => sum + ruleCount, 0),
    };
  });
}

/** The days with a task, from tomorrow on. A repeating rule counts on each of its days. */
export function listUpcomingDays(schedules: SharedSchedule[], now: Date): UpcomingDay[] {
  const from = getStartOfTomorrow(now);
  const until = getUpcomingEnd(now);
  const schedulesByDate = new Map<LocalDate, SharedSchedule[]>();
  for (let dayOffset = 0; dayOffset < UPCOMING_DAY_COUNT; dayOffset++) {
    schedulesByDate.set(toLocalDate(addDays(from, dayOffset)), []);
  }
  for (const schedule of schedules) {
    for (const occurrence of listOccurrences(schedule, from, until)) {
      schedulesByDate.get(toLocalDate(occurrence))?.push(schedule);
    }
  }
  return Array.from(schedulesByDate, ([date, daySchedules]) => ({
    date,
    tasks: mergeByTask(daySchedules),
  })).filter(({ tasks }) => tasks.length > 0);
}
