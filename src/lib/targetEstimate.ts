export interface LossPoint {
  /** Days since the baseline. */
  day: number;
  lossPct: number;
}

export interface TargetEstimate {
  earliestDay: number;
  expectedDay: number;
  latestDay: number;
}

export const MIN_ESTIMATE_POINT_COUNT = 3;

/** Weighings closer together than this differ by scale noise and not by drying. */
const MIN_INTERVAL_DAYS = 0.25;
/** The fit takes the last 4 points, or all from the second half of the log when those are more. */
const FIT_WINDOW = { minPointCount: 4, ageFraction: 1 / 2 };
const TREND_WINDOW = { minPointCount: 3, ageFraction: 1 / 4 };
/** The trend is flat when the loss grows by less than this fraction within TREND_WINDOW. */
const MIN_RECENT_GROWTH = 0.01;
/** The trend is also flat below this exponent, where doubling the age adds 7% to the loss. */
const FLAT_EXPONENT = 0.1;
/** Loss grows with the square root of time under diffusion, and with time under evaporation. */
const EXPONENT_RANGE = { min: 0.5, max: 1 };
/** A power law never levels off as drying does, so it underestimates the remaining time. */
const SLOWDOWN_FACTOR = 1.2;
/** Multiples of the expected remaining time. Late misses are more common than early ones. */
const RANGE_FACTORS = { earliest: 0.68, latest: 2.3 };
const MAX_REMAINING_DAYS = 3 * 365;

/** The points after the baseline, oldest first. A repeated weighing replaces the one before it. */
export function selectDistinctPoints(points: LossPoint[]): LossPoint[] {
  const newestFirst = points
    .filter(({ day, lossPct }) => day > 0 && Number.isFinite(day) && Number.isFinite(lossPct))
    .sort((first, second) => first.day - second.day)
    .reverse();
  const distinctPoints: LossPoint[] = [];
  for (const point of newestFirst) {
    const nextDay = distinctPoints.at(-1)?.day ?? Infinity;
    if (nextDay - point.day >= MIN_INTERVAL_DAYS) distinctPoints.push(point);
  }
  return distinctPoints.reverse();
}

function selectWindow(points: LossPoint[], latestDay: number, window: typeof FIT_WINDOW) {
  return points.filter(
    ({ day }, index) =>
      index >= points.length - window.minPointCount || day >= latestDay * (1 - window.ageFraction),
  );
}

/**
 * Fits lossPct = a × day^exponent by least squares on the logarithms. Each point is weighted by
 * lossPct², because one gram of scale noise moves the logarithm of a small loss the most.
 */
function fitPowerLaw(points: LossPoint[]) {
  const samples = points.map(({ day, lossPct }) => ({
    x: Math.log(day),
    y: Math.log(lossPct),
    weight: lossPct ** 2,
  }));
  const totalWeight = samples.reduce((sum, { weight }) => sum + weight, 0);
  const calculateMean = (getValue: (sample: { x: number; y: number }) => number) =>
    samples.reduce((sum, sample) => sum + sample.weight * getValue(sample), 0) / totalWeight;
  const meanX = calculateMean(({ x }) => x);
  const meanY = calculateMean(({ y }) => y);
  const exponent =
    calculateMean(({ x, y }) => (x - meanX) * (y - meanY)) /
    calculateMean(({ x }) => (x - meanX) ** 2);
  return {
    exponent,
    predictLossPct: (day: number) => Math.exp(meanY + exponent * (Math.log(day) - meanX)),
  };
}

function isLossGrowing(points: LossPoint[], latest: LossPoint): boolean {
  return selectWindow(points, latest.day, TREND_WINDOW).some(
    ({ lossPct }) => latest.lossPct - lossPct > latest.lossPct * MIN_RECENT_GROWTH,
  );
}

/**
 * Estimates when the loss reaches `targetLossPct`, in days since the baseline. Returns null with
 * fewer than 3 weights after the baseline, with a flat or rising weight, when the target has been
 * reached, and when it is more than 3 years away.
 */
export function estimateTargetDay(
  points: LossPoint[],
  targetLossPct: number,
): TargetEstimate | null {
  const distinctPoints = selectDistinctPoints(points);
  const latest = distinctPoints.at(-1);
  if (!latest || distinctPoints.length < MIN_ESTIMATE_POINT_COUNT) return null;
  const isBeforeTarget = latest.lossPct > 0 && latest.lossPct < targetLossPct;
  if (!isBeforeTarget || !isLossGrowing(distinctPoints, latest)) return null;

  const fitPoints = selectWindow(distinctPoints, latest.day, FIT_WINDOW).filter(
    ({ lossPct }) => lossPct > 0,
  );
  if (fitPoints.length < 2) return null;
  const fit = fitPowerLaw(fitPoints);
  if (fit.exponent < FLAT_EXPONENT) return null;

  // The latest weight is current but noisy, and the fit is smooth but lags, so both count equally.
  const smoothedLossPct = (latest.lossPct + fit.predictLossPct(latest.day)) / 2;
  const startLossPct = smoothedLossPct < targetLossPct ? smoothedLossPct : latest.lossPct;
  const exponent = Math.min(Math.max(fit.exponent, EXPONENT_RANGE.min), EXPONENT_RANGE.max);
  const remainingDays =
    SLOWDOWN_FACTOR * latest.day * ((targetLossPct / startLossPct) ** (1 / exponent) - 1);
  if (remainingDays > MAX_REMAINING_DAYS) return null;

  return {
    earliestDay: latest.day + remainingDays * RANGE_FACTORS.earliest,
    expectedDay: latest.day + remainingDays,
    latestDay: latest.day + remainingDays * RANGE_FACTORS.latest,
  };
}
