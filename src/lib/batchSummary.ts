import type { Batch, IsoDateTime, ReminderRule } from './model';
import { isDue } from './reminderText';
import type { WeightStatus } from './weightLoss';

/** A batch without its long texts, with the figures that lists and widgets show. */
export interface BatchSummary extends Omit<Batch, 'notes' | 'tastingNote'> {
  agingStartedAt: IsoDateTime | null;
  /** Null without a baseline. */
  weightStatus: WeightStatus | null;
  /** The active rule with the earliest `nextAt`. */
  nextRule: ReminderRule | null;
}

export type BatchDetail = Batch & BatchSummary;

export function findMostOverdueBatch(batches: BatchSummary[], now: Date): BatchSummary | undefined {
  const dueTimes = batches.flatMap(({ nextRule }) =>
    nextRule && isDue(nextRule.nextAt, now) ? nextRule.nextAt : [],
  );
  const [earliestTime] = dueTimes.sort();
  return batches.find(({ nextRule }) => nextRule !== null && nextRule.nextAt === earliestTime);
}
