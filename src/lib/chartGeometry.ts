import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

export interface ChartPoint {
  x: number;
  y: number;
}

export type Interval = [min: number, max: number];

/** The rectangle inside the axis labels, in points. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ValueAxis {
  domain: Interval;
  ticks: number[];
}

const COLUMN_WIDTH = 2;

export function getExtent(values: number[]): Interval {
  return [
    values.reduce((min, value) => Math.min(min, value), Infinity),
    values.reduce((max, value) => Math.max(max, value), -Infinity),
  ];
}

/**
 * An axis that holds `values` and starts and ends on a tick. It spans at least `minSpan`, so that
 * a flat series has a scale and the last digit of a sensor does not look like a swing.
 */
export function createValueAxis(
  values: number[],
  { minSpan, tickCount, limits }: { minSpan: number; tickCount: number; limits: Interval },
): ValueAxis {
  const [min, max] = getExtent(values);
  const span = Math.max(max - min, minSpan);
  const centeredStart = (min + max - span) / 2;
  const start = Math.min(min, Math.max(limits[0], Math.min(centeredStart, limits[1] - span)));
  const scale = scaleLinear()
    .domain([start, Math.max(max, Math.min(start + span, limits[1]))])
    .nice(tickCount);
  return { domain: getExtent(scale.domain()), ticks: scale.ticks(tickCount) };
}

/** Maps data to the plot. A domain of one value, as with equal timestamps, maps to its centre. */
export function createProjection(xDomain: Interval, yDomain: Interval, area: PlotArea) {
  const getX = scaleLinear(xDomain, [area.left, area.right]);
  const getY = scaleLinear(yDomain, [area.bottom, area.top]);
  return {
    area,
    getX,
    getY,
    projectPoint: ({ x, y }: ChartPoint): ChartPoint => ({ x: getX(x), y: getY(y) }),
  };
}

export type Projection = ReturnType<typeof createProjection>;

/**
 * Keeps the first, lowest, highest and last of the projected `points` in each column of the plot,
 * which draws the same outline as all of them. `points` must be sorted by x.
 */
export function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  const columns = new Map<number, Record<'first' | 'min' | 'max' | 'last', ChartPoint>>();
  for (const point of points) {
    const columnIndex = Math.floor(point.x / COLUMN_WIDTH);
    const column = columns.get(columnIndex);
    if (column) {
      if (point.y < column.min.y) column.min = point;
      if (point.y > column.max.y) column.max = point;
      column.last = point;
    } else {
      columns.set(columnIndex, { first: point, min: point, max: point, last: point });
    }
  }
  const keptPoints = new Set([...columns.values()].flatMap((column) => Object.values(column)));
  return points.filter((point) => keptPoints.has(point));
}

const generateLine = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

/** Straight segments, because a spline would overshoot and show values that nobody measured. */
export function createLinePath(points: ChartPoint[]): string {
  return generateLine(points) ?? '';
}

/** The point whose x is closest to `x`. Of equally close points, the last. */
export function findNearestPoint(points: ChartPoint[], x: number): ChartPoint | undefined {
  return points.reduce<ChartPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.x - x) < Math.abs(point.x - x) ? nearest : point,
    undefined,
  );
}
