import type { IsoDateTime, WeightAdjustment } from '@/lib/model';

import { getBatchPath } from '../common/navigation';

/** Route parameters that prefill a new adjustment from a weight typed as a reading. */
export type AdjustmentPrefill = { takenAt?: string; beforeG?: string; afterG?: string };

interface TypedWeight {
  takenAt: IsoDateTime;
  previousWeightG: number | null;
  weightG: number | null;
}

export function getAdjustmentPath(batchId: string, weight: TypedWeight): string {
  return getBatchPath(batchId, 'adjustment', {
    takenAt: weight.takenAt,
    beforeG: String(weight.previousWeightG ?? ''),
    afterG: String(weight.weightG ?? ''),
  } satisfies AdjustmentPrefill);
}

export function getEditAdjustmentPath({ id, batchId }: WeightAdjustment): string {
  return getBatchPath(batchId, 'adjustment', { adjustmentId: id });
}
