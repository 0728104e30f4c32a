import { toDate } from './dates';
import { MAX_WEIGHT_G } from './limits';
import type { Batch, IsoDateTime, WeightAdjustment } from './model';
import { roundDecimal } from './rounding';

/** A position in the history of a batch. */
export interface TimelinePosition {
  takenAt: IsoDateTime;
  sequence: number;
}

/** One scale weight: a reading's, or the weight after an adjustment. */
export interface Weighing extends TimelinePosition {
  weightG: number;
}

export interface Baseline extends Weighing {
  source: 'initialWeight' | 'firstReading';
}

/** What the loss of any weighing depends on. */
export interface LossModel {
  baseline: Baseline;
  /** Oldest first. Those before the baseline only determine the coating that it includes. */
  adjustments: WeightAdjustment[];
}

/** The baseline scaled to the part that is left after cuts, and the weight of its coating. */
interface LossReference {
  baselineG: number;
  tareG: number;
}

export function calculateLossPct(baselineG: number, weightG: number): number {
  return roundDecimal(((baselineG - weightG) / baselineG) * 100, 1);
}

export function comparePositions(first: TimelinePosition, second: TimelinePosition): number {
  if (first.takenAt !== second.takenAt) return first.takenAt < second.takenAt ? -1 : 1;
  return first.sequence - second.sequence;
}

/** The position of an entry that would be saved with the time `takenAt`. */
export function getUnsavedPosition(takenAt: IsoDateTime): TimelinePosition {
  return { takenAt, sequence: Number.MAX_SAFE_INTEGER };
}

export function toWeighing({ takenAt, sequence, weightAfterG }: WeightAdjustment): Weighing {
  return { takenAt, sequence, weightG: weightAfterG };
}

export function getInitialWeightTime(batch: Pick<Batch, 'baselineAt' | 'startedAt'>): IsoDateTime {
  return batch.baselineAt ?? toDate(batch.startedAt).toISOString();
}

/** Returns null when the batch has neither an initial weight nor a weight reading. */
export function createLossModel(
  batch: Pick<Batch, 'initialWeightG' | 'baselineAt' | 'startedAt'>,
  firstWeightReading: Weighing | null,
  adjustments: WeightAdjustment[],
): LossModel | null {
  let baseline: Baseline;
  if (batch.initialWeightG !== null) {
    let takenAt = getInitialWeightTime(batch);
    // After a move west, local midnight of startedAt can be later than the first day's readings.
    if (batch.baselineAt === null && firstWeightReading && firstWeightReading.takenAt < takenAt) {
      takenAt = firstWeightReading.takenAt;
    }
    baseline = { source: 'initialWeight', weightG: batch.initialWeightG, takenAt, sequence: 0 };
  } else if (firstWeightReading) {
    baseline = { ...firstWeightReading, source: 'firstReading' };
  } else {
    return null;
  }
  return { baseline, adjustments: [...adjustments].sort(comparePositions) };
}

function applyAdjustment({ baselineG, tareG }: LossReference, adjustment: WeightAdjustment) {
  const { type, weightBeforeG, weightAfterG } = adjustment;
  if (type === 'coating') return { baselineG, tareG: tareG + weightAfterG - weightBeforeG };
  const remainingRatio = weightAfterG / weightBeforeG;
  return { baselineG: baselineG * remainingRatio, tareG: tareG * remainingRatio };
}

/** `position` must not be before the baseline. */
function getLossReference(model: LossModel, position: TimelinePosition): LossReference {
  const { baseline, adjustments } = model;
  const isBeforeBaseline = (adjustment: WeightAdjustment) =>
    comparePositions(adjustment, baseline) < 0;
  // A wrap that came off before the baseline leaves a negative tare, of which the baseline has none.
  const tareG = Math.max(
    0,
    adjustments.filter(isBeforeBaseline).reduce(applyAdjustment, { baselineG: 0, tareG: 0 }).tareG,
  );
  return adjustments
    .filter(
      (adjustment) => !isBeforeBaseline(adjustment) && comparePositions(adjustment, position) <= 0,
    )
    .reduce(applyAdjustment, { baselineG: baseline.weightG - tareG, tareG });
}

/** The one source of every loss figure. Null without a baseline, and before it. */
export function getLossPct(model: LossModel | null, weighing: Weighing): number | null {
  if (!model || comparePositions(weighing, model.baseline) < 0) return null;
  const { baselineG, tareG } = getLossReference(model, weighing);
  return calculateLossPct(baselineG, weighing.weightG - tareG);
}

/** The loss figure of a weight that is being typed. Null when it is invalid or is the baseline. */
export function getPreviewLossPct(
  model: LossModel | null,
  position: TimelinePosition,
  weightG: number | null,
): number | null {
  const isValid = weightG !== null && weightG > 0 && weightG <= MAX_WEIGHT_G;
  if (!isValid || position.sequence === model?.baseline.sequence) return null;
  return getLossPct(model, { ...position, weightG });
}

/** Finds a weight that is no more than its coating, which would be a loss of 100% or more. */
export function findWeighingWithinTare(
  model: LossModel,
  weightReadings: Weighing[],
): Weighing | undefined {
  return [model.baseline, ...model.adjustments.map(toWeighing), ...weightReadings].find(
    (weighing) =>
      comparePositions(weighing, model.baseline) >= 0 &&
      weighing.weightG <= getLossReference(model, weighing).tareG,
  );
}

/** The most recent of the baseline, the adjustments and `latestWeightReading`. */
function getLatestWeighing(model: LossModel, latestWeightReading: Weighing | null): Weighing {
  return [...model.adjustments.map(toWeighing), latestWeightReading ?? model.baseline].reduce(
    (latest, weighing) => (comparePositions(weighing, latest) > 0 ? weighing : latest),
    model.baseline,
  );
}

/** The last weighing before `position`, other than the entry that is being edited. */
export function getPreviousWeighing(
  model: LossModel,
  previousWeightReading: Weighing | null,
  position: TimelinePosition,
): Weighing | null {
  const candidates = [model.baseline, ...model.adjustments.map(toWeighing), previousWeightReading];
  const earlierWeighings = candidates
    .filter((weighing) => weighing !== null)
    .filter((weighing) => weighing.sequence !== position.sequence)
    .filter((weighing) => comparePositions(weighing, position) < 0);
  return earlierWeighings.sort(comparePositions).at(-1) ?? null;
}

export interface WeightStatus {
  model: LossModel;
  latestWeighing: Weighing;
  /** Null while the baseline is the only weight value. */
  lossPct: number | null;
  /** What the scale shows at the target loss. */
  targetWeightG: number | null;
  isTargetReached: boolean;
}

export function getWeightStatus(
  model: LossModel,
  latestWeightReading: Weighing | null,
  targetLossPct: number | null,
): WeightStatus {
  const latestWeighing = getLatestWeighing(model, latestWeightReading);
  const lossPct = latestWeighing === model.baseline ? null : getLossPct(model, latestWeighing);
  const { baselineG, tareG } = getLossReference(model, latestWeighing);
  return {
    model,
    latestWeighing,
    lossPct,
    targetWeightG: targetLossPct === null ? null : baselineG * (1 - targetLossPct / 100) + tareG,
    isTargetReached:
      lossPct !== null && targetLossPct !== null && lossPct >= roundDecimal(targetLossPct, 1),
  };
}

/** The loss figure of a stored entry. One weight value alone has none. */
export function getEntryLossPct(
  status: WeightStatus | null,
  entry: TimelinePosition & { weightG: number | null },
): number | null {
  if (entry.weightG === null || status === null || status.lossPct === null) return null;
  return getLossPct(status.model, { ...entry, weightG: entry.weightG });
}

const UNUSUAL_CHANGE_RATIO = 0.3;

export function isUnusualWeight(previousWeightG: number, weightG: number): boolean {
  const changeRatio = Math.abs(weightG - previousWeightG) / previousWeightG;
  return roundDecimal(changeRatio, 6) > UNUSUAL_CHANGE_RATIO;
}
