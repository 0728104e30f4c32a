import {
  type ChartPoint,
  createProjection,
  createValueAxis,
  getExtent,
  type Interval,
  type Projection,
} from './chartGeometry';
import { type Curve, type CurveKind, formatTargetLabel } from './curves';
import { countCalendarDays } from './dates';
import type { EstimateBand } from './forecast';
import type { Formatter } from './formatter';
import { HUMIDITY_RANGE_PCT, PH_RANGE } from './limits';

export interface AxisLabel {
  /** In points, along the axis. */
  position: number;
  text: string;
}

export interface AnchoredLabel extends AxisLabel {
  anchor: 'start' | 'middle' | 'end';
}

/** Everything that the frame of a chart draws. */
export interface ChartLayout {
  width: number;
  height: number;
  projection: Projection;
  xLabels: AnchoredLabel[];
  yLabels: AxisLabel[];
  targetLabel: AnchoredLabel | null;
}

export const CHART_FONT_SIZE = 12;
const MARGINS = { top: 20, right: 7, bottom: 26, labelGap: 13 };
const YEAR_LABEL_MIN_DAYS = 300;
/** A distant band runs off the chart, so that the readings keep a quarter of its width. */
const MAX_AXIS_EXTENSION = 4;

const AXIS_OPTIONS = {
  loss: { height: 216, tickCount: 4, minSpan: 2, limits: [0, 100] },
  temperature: { height: 124, tickCount: 2, minSpan: 1, limits: [-Infinity, Infinity] },
  humidity: {
    height: 124,
    tickCount: 2,
    minSpan: 2,
    limits: [HUMIDITY_RANGE_PCT.min, HUMIDITY_RANGE_PCT.max],
  },
  ph: { height: 124, tickCount: 2, minSpan: 0.2, limits: [PH_RANGE.min, PH_RANGE.max] },
} satisfies Record<CurveKind, Record<string, number | Interval>>;

/** From the widest digit of the figure typeface. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string): number {
  return Math.ceil(text.length * CHART_FONT_SIZE * 0.65);
}

interface LayoutOptions {
  kind: CurveKind;
  /** The points of every series. */
  points: ChartPoint[];
  xDomain: Interval;
  /** The values of x that get a label, where there is room. */
  xTicks: number[];
  formatX: (x: number) => string;
  target: number | null;
  formatter: Formatter;
  width: number;
}

/** Drops each label that repeats or touches an earlier one. The first and last take precedence. */
function placeXLabels(labels: AxisLabel[], { area }: Projection): AnchoredLabel[] {
  const placedLabels: (AnchoredLabel & { extent: Interval })[] = [];
  for (const label of [...labels.slice(0, 1), ...labels.slice(1).reverse()]) {
    const halfWidth = estimateTextWidth(label.text) / 2;
    const center = Math.min(
      Math.max(label.position, area.left + halfWidth),
      area.right - halfWidth,
    );
    const extent: Interval = [center - halfWidth, center + halfWidth];
    const isBlocked = placedLabels.some(
      (other) =>
        other.text === label.text || (extent[0] < other.extent[1] && extent[1] > other.extent[0]),
    );
    if (isBlocked) continue;
    const edgeAnchor = center > label.position ? 'start' : 'end';
    const anchor = center === label.position ? 'middle' : edgeAnchor;
    placedLabels.push({ ...label, anchor, extent });
  }
  return placedLabels.sort((first, second) => first.position - second.position);
}

/** The end of the target line that is further from the curve, which then does not cross its label. */
function getTargetAnchor(points: ChartPoint[], target: number): 'start' | 'end' {
  const [min, max] = getExtent(points.map(({ y }) => y));
  return Math.abs(target - min) >= Math.abs(target - max) ? 'start' : 'end';
}

export function createChartLayout(options: LayoutOptions): ChartLayout {
  const { kind, points, xDomain, xTicks, formatX, target, formatter, width } = options;
  const { height, ...axisOptions } = AXIS_OPTIONS[kind];
  const referenceValues = kind === 'loss' ? [0, target ?? 0] : [];
  const axis = createValueAxis([...points.map(({ y }) => y), ...referenceValues], axisOptions);
  const unitSuffix = { loss: '%', temperature: '°', humidity: '%', ph: '' }[kind];
  const formatY = (y: number) => formatter.formatNumber(y, 2, kind === 'ph' ? 1 : 0) + unitSuffix;
  const labelWidth = Math.max(...axis.ticks.map((tick) => estimateTextWidth(formatY(tick))));
  const projection = createProjection(xDomain, axis.domain, {
    left: labelWidth + MARGINS.labelGap,
    right: width - MARGINS.right,
    top: target === null ? CHART_FONT_SIZE : MARGINS.top,
    bottom: height - MARGINS.bottom,
  });

  return {
    width,
    height,
    projection,
    xLabels: placeXLabels(
      xTicks.map((tick) => ({ position: projection.getX(tick), text: formatX(tick) })),
      projection,
    ),
    yLabels: axis.ticks.map((tick) => ({ position: projection.getY(tick), text: formatY(tick) })),
    targetLabel:
      target === null
        ? null
        : {
            position: projection.getY(target),
            text: formatTargetLabel(target, formatter),
            anchor: getTargetAnchor(points, target),
          },
  };
}

function createTimeFormat([startTime, endTime]: Interval, formatter: Formatter) {
  const dayCount = countCalendarDays(new Date(startTime), new Date(endTime));
  return (time: number) => {
    const date = new Date(time);
    const dateText = formatter.formatDate(date, dayCount < YEAR_LABEL_MIN_DAYS ? date : undefined);
    return dayCount < 2 ? `${dateText}, ${formatter.formatTime(date)}` : dateText;
  };
}

export function createCurveLayout(curve: Curve, width: number, band?: EstimateBand): ChartLayout {
  const [firstTime, lastTime] = getExtent(curve.points.map(({ x }) => x));
  const startTime = Math.min(firstTime, curve.baselineTime ?? firstTime);
  const endTime = band
    ? Math.min(band.latestTime, startTime + (band.origin.x - startTime) * MAX_AXIS_EXTENSION)
    : lastTime;
  return createChartLayout({
    ...curve,
    xDomain: [startTime, endTime],
    xTicks: [startTime, (startTime + endTime) / 2, endTime],
    formatX: createTimeFormat([startTime, endTime], curve.formatter),
    width,
  });
}
