import { addDays } from 'date-fns/addDays';

import { countCalendarDays, type DateValue, toDate } from './dates';
import type { Batch, IsoDateTime, Stage, StageEvent } from './model';

/** The one move that each stage allows. The move from finished is Reopen. */
export const NEXT_STAGES: Record<Stage, Stage> = {
  prep: 'aging',
  aging: 'ready',
  ready: 'finished',
  finished: 'ready',
};

type StagedBatch = Pick<Batch, 'stage' | 'startedAt' | 'stageChangedAt'>;

/** The first event shows the start date itself, which does not shift with the time zone. */
export function getStageEventDate(batch: Pick<Batch, 'startedAt'>, event: StageEvent): DateValue {
  return event.fromStage === null ? batch.startedAt : event.at;
}

export function getStageStart(batch: StagedBatch): DateValue {
  return batch.stage === 'prep' ? batch.startedAt : batch.stageChangedAt;
}

export function countDaysInStage(batch: StagedBatch, now: Date): number {
  return Math.max(0, countCalendarDays(getStageStart(batch), now));
}

/** A finished batch no longer ages. */
function countDaysSince(start: DateValue, batch: StagedBatch, now: Date): number {
  const end = batch.stage === 'finished' ? batch.stageChangedAt : now;
  return Math.max(0, countCalendarDays(start, end));
}

export function countAgeDays(batch: StagedBatch, now: Date): number {
  return countDaysSince(batch.startedAt, batch, now);
}

export interface AgingProgress {
  dayCount: number;
  targetAgeDays: number;
  targetDate: Date;
}

/** Null without a target age, and before the move to aging. */
export function getAgingProgress(
  batch: StagedBatch & { targetAgeDays: number | null; agingStartedAt: IsoDateTime | null },
  now: Date,
): AgingProgress | null {
  const { targetAgeDays, agingStartedAt } = batch;
  if (targetAgeDays === null || agingStartedAt === null) return null;
  return {
    dayCount: countDaysSince(agingStartedAt, batch, now),
    targetAgeDays,
    targetDate: addDays(toDate(agingStartedAt), targetAgeDays),
  };
}
