import { estimateTargetDay } from '@/lib/targetEstimate';

import type { EstimateCase } from './syntheticLogs';

function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)] ?? NaN;
  const upper = sortedValues[Math.ceil(middleIndex)] ?? NaN;
  return (lower + upper) / 2;
}

/** Extends the line through the latest point and an earlier one, or the baseline without one. */
function extendLine({ points, targetLossPct }: EstimateCase, intervalCount: number): number {
  const baseline = { day: 0, lossPct: 0 };
  const from = points[points.length - 1 - intervalCount] ?? baseline;
  const to = points.at(-1) ?? baseline;
  const slope = (to.lossPct - from.lossPct) / (to.day - from.day);
  return to.day + (targetLossPct - to.lossPct) / slope;
}

/**
 * An error is |predicted day − true day| / true day. The errors and `coverage`, the fraction of
 * ranges that hold the true day, count only the cases that get an estimate.
 */
export function measureEstimates(cases: EstimateCase[]) {
  const results = cases.flatMap((estimateCase) => {
    const estimate = estimateTargetDay(estimateCase.points, estimateCase.targetLossPct);
    return estimate ? [{ ...estimateCase, ...estimate }] : [];
  });
  const calculateMedianError = (predictDay: (result: (typeof results)[number]) => number) =>
    calculateMedian(results.map((result) => Math.abs(predictDay(result) / result.trueDay - 1)));
  const coveredResults = results.filter(
    ({ earliestDay, trueDay, latestDay }) => earliestDay <= trueDay && trueDay <= latestDay,
  );
  return {
    caseCount: cases.length,
    estimateCount: results.length,
    medianError: calculateMedianError(({ expectedDay }) => expectedDay),
    /** The average pace since the baseline, which is what makers work out by hand. */
    straightLineError: calculateMedianError((result) => extendLine(result, Infinity)),
    /** The pace over the last three intervals, a stronger straight line. */
    recentLineError: calculateMedianError((result) => extendLine(result, 3)),
    coverage: coveredResults.length / results.length,
  };
}
