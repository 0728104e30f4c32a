import { t } from '@/i18n';

import type { BatchSummary } from './batchSummary';
import { type ChartPoint, getExtent } from './chartGeometry';
import type { Formatter } from './formatter';
import type { Reading } from './model';
import { convertFromCelsius } from './units';
import { comparePositions, getEntryLossPct, toWeighing, type WeightStatus } from './weightLoss';

const CURVE_KINDS = ['loss', 'temperature', 'humidity', 'ph'] as const;
export type CurveKind = (typeof CURVE_KINDS)[number];

export const MIN_CURVE_POINT_COUNT = 2;

export type CurveReading = Omit<Reading, 'id' | 'batchId' | 'note'>;

export interface Curve {
  kind: CurveKind;
  title: string;
  /** Oldest first. x is the time in milliseconds, and y the value in the user's unit. */
  points: ChartPoint[];
  /** The time of the baseline, where the axis of the loss curve starts. Null on other curves. */
  baselineTime: number | null;
  target: number | null;
  formatter: Formatter;
}

function listPoints<Entry extends Pick<Reading, 'takenAt'>>(
  entries: Entry[],
  getValue: (entry: Entry) => number | null,
): ChartPoint[] {
  const points: ChartPoint[] = [];
  for (const entry of entries) {
    const value = getValue(entry);
    if (value !== null) points.push({ x: Date.parse(entry.takenAt), y: value });
  }
  return points;
}

/** The loss at each reading and at each adjustment, which is a weighing too. Oldest first. */
export function listLossPoints(
  weightStatus: WeightStatus | null,
  readings: Pick<Reading, 'takenAt' | 'sequence' | 'weightG'>[],
): ChartPoint[] {
  const adjustments = weightStatus?.model.adjustments ?? [];
  const entries = [...readings, ...adjustments.map(toWeighing)];
  if (adjustments.length > 0) entries.sort(comparePositions);
  return listPoints(entries, (entry) => getEntryLossPct(weightStatus, entry));
}

/** One curve of each kind, in the order of CURVE_KINDS. `readings` must be oldest first. */
export function createCurves(
  { weightStatus, targetLossPct }: BatchSummary,
  readings: CurveReading[],
  formatter: Formatter,
): Curve[] {
  const valueGetters: Record<
    Exclude<CurveKind, 'loss'>,
    (reading: CurveReading) => number | null
  > = {
    temperature: ({ tempC }) =>
      tempC === null ? null : convertFromCelsius(tempC, formatter.locale.tempUnit),
    humidity: ({ humidityPct }) => humidityPct,
    ph: ({ ph }) => ph,
  };
  const baselineTime = weightStatus && Date.parse(weightStatus.model.baseline.takenAt);

  return CURVE_KINDS.map((kind) => {
    const points =
      kind === 'loss'
        ? listLossPoints(weightStatus, readings)
        : listPoints(readings, valueGetters[kind]);
    return {
      kind,
      title: t(`curves.titles.${kind}`),
      points,
      baselineTime: kind === 'loss' ? baselineTime : null,
      target: kind === 'loss' ? targetLossPct : null,
      formatter,
    };
  });
}

export function hasEnoughPoints({ points }: Pick<Curve, 'points'>): boolean {
  return points.length >= MIN_CURVE_POINT_COUNT;
}

export function formatCurveValue({ kind, formatter }: Curve, value: number): string {
  switch (kind) {
    case 'loss':
      return formatter.formatLoss(value);
    case 'temperature':
      return `${formatter.formatNumber(value, 1)} ${formatter.tempSymbol}`;
    case 'humidity':
      return formatter.formatPct(value);
    case 'ph':
      return formatter.formatPh(value);
  }
}

export function formatTargetLabel(target: number, formatter: Formatter): string {
  return t('curves.target', { target: formatter.formatPct(target) });
}

/** What a screen reader says in place of the chart. */
export function describeCurve(curve: Curve): string {
  const { title, points, target, formatter } = curve;
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return title;
  const [lowest, highest] = getExtent(points.map(({ y }) => y));
  const summary = t('curves.summary', {
    title,
    pointCount: formatter.formatNumber(points.length, 0),
    firstValue: formatCurveValue(curve, first.y),
    firstDate: formatter.formatDate(new Date(first.x)),
    lastValue: formatCurveValue(curve, last.y),
    lastDate: formatter.formatDate(new Date(last.x)),
    lowest: formatCurveValue(curve, lowest),
    highest: formatCurveValue(curve, highest),
  });
  return target === null ? summary : `${summary} ${formatTargetLabel(target, formatter)}.`;
}
