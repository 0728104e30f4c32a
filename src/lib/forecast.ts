import type { BatchSummary } from './batchSummary';
import type { ChartPoint } from './chartGeometry';
import { countCalendarDays, MS_PER_DAY } from './dates';
import {
  estimateTargetDay,
  MIN_ESTIMATE_POINT_COUNT,
  selectDistinctPoints,
} from './targetEstimate';

/** When the loss may reach the target, seen from `origin`. Times are in milliseconds. */
export interface EstimateBand {
  origin: ChartPoint;
  earliestTime: number;
  latestTime: number;
}

export type Forecast =
  | { status: 'range'; band: EstimateBand }
  | { status: 'overdue' | 'tooFewWeights' | 'noTrend'; band?: undefined };

/**
 * The target-date estimate of a batch, from the points of its loss curve.
 * Null when no target lies ahead: it has none, has reached it, or is finished.
 */
export function createForecast(batch: BatchSummary, curvePoints: ChartPoint[]): Forecast | null {
  const { weightStatus, targetLossPct, stage } = batch;
  if (targetLossPct === null || stage === 'finished' || weightStatus?.isTargetReached) return null;
  if (!weightStatus) return { status: 'tooFewWeights' };

  const baselineTime = Date.parse(weightStatus.model.baseline.takenAt);
  const points = selectDistinctPoints(
    curvePoints.map(({ x, y }) => ({
      day: (x - baselineTime) / MS_PER_DAY,
      lossPct: y,
    })),
  );
  const latest = points.at(-1);
  if (!latest || points.length < MIN_ESTIMATE_POINT_COUNT) return { status: 'tooFewWeights' };
  const estimate = estimateTargetDay(points, targetLossPct);
  if (!estimate) return { status: 'noTrend' };

  const getTime = (day: number) => baselineTime + day * MS_PER_DAY;
  return {
    status: 'range',
    band: {
      origin: { x: getTime(latest.day), y: latest.lossPct },
      earliestTime: getTime(estimate.earliestDay),
      latestTime: getTime(estimate.latestDay),
    },
  };
}

/** Turns a range whose last date is before the date of `now` into a request for a new weight. */
export function expireForecast(forecast: Forecast | null, now: Date): Forecast | null {
  const isPast = forecast?.band && countCalendarDays(now, new Date(forecast.band.latestTime)) < 0;
  return isPast ? { status: 'overdue' } : forecast;
}
