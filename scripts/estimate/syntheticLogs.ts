import type { LossPoint } from '@/lib/targetEstimate';
import { calculateLossPct } from '@/lib/weightLoss';

/** One question for an estimator: from `points`, on which day is `targetLossPct` reached? */
export interface EstimateCase {
  points: LossPoint[];
  targetLossPct: number;
  trueDay: number;
}

type Random = (min: number, max: number) => number;
/** The fraction of the removable water that is gone at a dimensionless time. */
type DryingCurve = (time: number) => number;

/** The Park-Miller generator, so that one seed gives the same logs on every machine. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

/** Fick's law for a slab, by its short-time and long-time solutions, which meet at 0.2. */
function calculateSlabDrying(time: number): number {
  if (time < 0.2) return 2 * Math.sqrt(time / Math.PI);
  return 1 - (8 / Math.PI ** 2) * Math.exp((-(Math.PI ** 2) * time) / 4);
}

function createPageCurve(exponent: number): DryingCurve {
  return (time) => 1 - Math.exp(-(time ** exponent));
}

/** From `changeTime` on, `curve` advances `speedRatio` times as fast. */
function changeSpeed(curve: DryingCurve, changeTime: number, speedRatio: number): DryingCurve {
  return (time) => curve(time < changeTime ? time : changeTime + (time - changeTime) * speedRatio);
}

const CURVE_FACTORIES = {
  diffusion: () => calculateSlabDrying,
  exponential: () => createPageCurve(1),
  page: (random) => createPageCurve(random(0.6, 1.1)),
  /** Surface water leaves quickly, and the core follows slowly. */
  twoPhase: (random) => {
    const surfaceShare = random(0.1, 0.3);
    const surfaceRate = random(8, 25);
    return (time) =>
      1 - surfaceShare * Math.exp(-surfaceRate * time) - (1 - surfaceShare) * Math.exp(-time);
  },
  /** A step in the humidity of the chamber speeds drying up or slows it down. */
  humidityChange: (random) =>
    changeSpeed(createPageCurve(random(0.7, 1)), random(0.15, 0.6), 2 ** random(-0.8, 0.8)),
  /** The baseline is the raw weight, and little is lost in the cure before hanging. */
  slowCure: (random) => {
    const curve = createPageCurve(random(0.7, 1));
    const cureSpeed = random(0.05, 0.3);
    const hangingCurve: DryingCurve = (time) => curve(time * cureSpeed);
    return changeSpeed(hangingCurve, random(0.1, 0.25), 1 / cureSpeed);
  },
  /** Peleg's hyperbola, whose long tail resembles a hardened rind. */
  hyperbolic: () => (time) => time / (1 + time),
} satisfies Record<string, (random: Random) => DryingCurve>;

export type CurveFamily = keyof typeof CURVE_FACTORIES;

export const TUNING_FAMILIES: CurveFamily[] = ['diffusion', 'exponential', 'page', 'slowCure'];
export const HELD_OUT_FAMILIES: CurveFamily[] = ['twoPhase', 'humidityChange', 'hyperbolic'];

function findTime(curve: DryingCurve, fraction: number): number {
  let [low, high] = [0, 100];
  while (high - low > 1e-9) {
    const middle = (low + high) / 2;
    if (curve(middle) < fraction) low = middle;
    else high = middle;
  }
  return high;
}

/** One log, cut off at a random day between a fifth and nine tenths of its duration. */
function createCase(family: CurveFamily, random: Random): EstimateCase {
  const curve = CURVE_FACTORIES[family](random);
  const targetLossPct = Math.round(random(12, 42));
  const targetFraction = random(0.45, 0.85);
  const targetTime = findTime(curve, targetFraction);
  const trueDay = 20 * 10 ** random(0, 1);
  const baselineG = 300 * 15 ** random(0, 1);
  const resolutionG = baselineG > 1000 && random(0, 1) < 0.4 ? 5 : 1;
  const noiseG = baselineG * random(0.001, 0.006);
  const meanIntervalDays = Math.max(1, trueDay / (5 * 6 ** random(0, 1)));
  const lastDay = trueDay * random(0.2, 0.9);

  function readScale(weightG: number): number {
    const errorG = noiseG * (random(-1, 1) + random(-1, 1));
    return Math.round((weightG + errorG) / resolutionG) * resolutionG;
  }

  const measuredBaselineG = readScale(baselineG);
  const points: LossPoint[] = [];
  const getInterval = () => meanIntervalDays * random(0.3, 1.7);
  for (let day = getInterval(); day <= lastDay; day += getInterval()) {
    const lossPct = (targetLossPct * curve((targetTime * day) / trueDay)) / targetFraction;
    const weightG = readScale(baselineG * (1 - lossPct / 100));
    points.push({ day, lossPct: calculateLossPct(measuredBaselineG, weightG) });
  }
  return { points, targetLossPct, trueDay };
}

/** Synthetic logs with at least three weights, none of which has reached the target. */
export function createSyntheticCases(
  family: CurveFamily,
  seed: number,
  caseCount: number,
): EstimateCase[] {
  const random = createRandom(seed);
  const cases: EstimateCase[] = [];
  while (cases.length < caseCount) {
    const candidate = createCase(family, random);
    const { points, targetLossPct } = candidate;
    if (points.length >= 3 && points.every(({ lossPct }) => lossPct < targetLossPct)) {
      cases.push(candidate);
    }
  }
  return cases;
}
