import type { LossPoint } from '@/lib/targetEstimate';
import { calculateLossPct } from '@/lib/weightLoss';

import type { EstimateCase } from './syntheticLogs';
import weightLogs from '../../tests/fixtures/weightLogs.json';

function toLossPoints({ points, coating }: (typeof weightLogs.logs)[number]): LossPoint[] {
  const [baseline, ...weighings] = points.map(({ day, weight }, index) => {
    const isCoated = coating !== null && index > coating.afterPointIndex;
    return {
      day,
      weight: isCoated ? weight - (coating.weightAfter - coating.weightBefore) : weight,
    };
  });
  if (!baseline) return [];
  return weighings.map(({ day, weight }) => ({
    day,
    lossPct: calculateLossPct(baseline.weight, weight),
  }));
}

/**
 * Cuts each published log after its third, fourth, … weight. The target is the last loss of the
 * log, so the true day is a measured one. A log with fewer than four such weights gives no case.
 */
export function createPublishedCases(): EstimateCase[] {
  return weightLogs.logs.map(toLossPoints).flatMap((points) => {
    const last = points.at(-1);
    if (!last) return [];
    return points.slice(3).map((_, index) => ({
      points: points.slice(0, 3 + index),
      targetLossPct: last.lossPct,
      trueDay: last.day,
    }));
  });
}
