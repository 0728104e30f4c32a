import { countCalendarDays } from '@/lib/dates';
import type { WeightAdjustment } from '@/lib/model';
import type { Weighing } from '@/lib/weightLoss';

import { getBatchPath } from '../common/navigation';

/** Route parameters that prefill a new adjustment from a weight typed as a reading. */
export type AdjustmentPrefill = {
  type?: string;
  takenAt?: string;
  beforeG?: string;
  afterG?: string;
};

export function getAdjustmentPath(
  batchId: string,
  { takenAt, weightG }: Omit<Weighing, 'sequence'>,
  previousWeighing: Weighing,
): string {
  // An older weight is not the weight before: it would count the drying since then as cut off.
  const isPreviousCurrent = countCalendarDays(previousWeighing.takenAt, takenAt) === 0;
  return getBatchPath(batchId, 'adjustment', {
    type: weightG > previousWeighing.weightG ? 'coating' : 'cut',
    takenAt,
    beforeG: isPreviousCurrent ? String(previousWeighing.weightG) : '',
    afterG: String(weightG),
  } satisfies AdjustmentPrefill);
}

export function getEditAdjustmentPath({ id, batchId }: WeightAdjustment): string {
  return getBatchPath(batchId, 'adjustment', { adjustmentId: id });
}
