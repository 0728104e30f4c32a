import { type LossPoint, MIN_ESTIMATE_POINT_COUNT } from '@/lib/targetEstimate';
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
 * Cuts each published log after its third, fourth, … weight. The target is the loss of a later
 * weighing, so the true day is a measured one: the last of the log, or each later one in turn.
 */
export function createPublishedCases(targets: 'last' | 'each'): EstimateCase[] {
  return weightLogs.logs.map(toLossPoints).flatMap((points) => {
    const cases: EstimateCase[] = [];
    points.forEach(({ day, lossPct }, targetIndex) => {
      const isFirstCrossing = points
        .slice(0, targetIndex)
        .every((point) => point.lossPct < lossPct);
      if (!isFirstCrossing || (targets === 'last' && targetIndex < points.length - 1)) return;
      for (let pointCount = MIN_ESTIMATE_POINT_COUNT; pointCount <= targetIndex; pointCount++) {
        cases.push({ points: points.slice(0, pointCount), targetLossPct: lossPct, trueDay: day });
      }
    });
    return cases;
  });
}
