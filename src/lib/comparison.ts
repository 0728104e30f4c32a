import { scaleLinear } from 'd3-scale';

import type { BatchSummary } from './batchSummary';
import { type ChartPoint, getExtent } from './chartGeometry';
import { type ChartLayout, createChartLayout } from './chartLayout';
import { listLossPoints } from './curves';
import { MS_PER_DAY } from './dates';
import type { Formatter } from './formatter';
import type { Weighing } from './weightLoss';

export const MAX_COMPARED_BATCH_COUNT = 3;

/** The shortest axis whose ticks are all whole days. */
const MIN_AXIS_DAYS = 4;
const DAY_TICK_COUNT = 4;

export interface LossSeries {
  batchId: string;
  name: string;
  /** Oldest first. x is the days since the baseline of this batch, and y its loss. */
  points: ChartPoint[];
}

/** The ids of the compared batches. An id keeps its index, and so its line style, until removed. */
export type ComparisonSlots = (string | null)[];

export const EMPTY_SLOTS: ComparisonSlots = Array<null>(MAX_COMPARED_BATCH_COUNT).fill(null);

/** Removes `batchId`, or puts it in the first empty slot. With no empty slot nothing changes. */
export function toggleSlot(slots: ComparisonSlots, batchId: string): ComparisonSlots {
  if (slots.includes(batchId)) return slots.map((id) => (id === batchId ? null : id));
  const emptyIndex = slots.indexOf(null);
  return slots.map((id, index) => (index === emptyIndex ? batchId : id));
}

export function createLossSeries(
  { id, name, weightStatus }: BatchSummary,
  weightReadings: Weighing[],
): LossSeries {
  if (!weightStatus) return { batchId: id, name, points: [] };
  const baselineTime = Date.parse(weightStatus.model.baseline.takenAt);
  const points = listLossPoints(weightStatus, weightReadings).map(({ x, y }) => ({
    x: (x - baselineTime) / MS_PER_DAY,
    y,
  }));
  return { batchId: id, name, points };
}

export function createComparisonLayout(
  seriesList: LossSeries[],
  options: { target: number | null; formatter: Formatter; width: number },
): ChartLayout {
  const points = seriesList.flatMap((series) => series.points);
  const [, lastDay] = getExtent([MIN_AXIS_DAYS, ...points.map(({ x }) => x)]);
  return createChartLayout({
    ...options,
    kind: 'loss',
    points,
    xDomain: [0, lastDay],
    xTicks: scaleLinear().domain([0, lastDay]).ticks(DAY_TICK_COUNT),
    formatX: (day) => options.formatter.formatNumber(day, 0),
  });
}
