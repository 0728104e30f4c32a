import fc from 'fast-check';

import {
  createProjection,
  createValueAxis,
  downsamplePoints,
  findNearestPoint,
} from './chartGeometry';
import { MS_PER_DAY } from './dates';

const AREA = { left: 0, right: 300, top: 0, bottom: 100 };
const PERCENT_AXIS = { minSpan: 2, tickCount: 2, limits: [0, 100] };

describe('createProjection', () => {
  it('places days 0, 1 and 10 at x = 0, 30 and 300 in a plot 300 wide', () => {
    const times = [0, 1, 10].map((day) => Date.parse('2027-01-01T00:00:00Z') + day * MS_PER_DAY);
    const { getX } = createProjection([times[0], times[2]], [0, 1], AREA);
    expect(times.map((time) => getX(time))).toEqual([0, 30, 300]);
  });

  it('centres equal timestamps', () => {
    expect(createProjection([5, 5], [0, 1], AREA).getX(5)).toBe(150);
  });
});

describe('createValueAxis', () => {
  it.each([
    ['a flat series', [80, 80], [79, 81]],
    ['a flat series at the upper limit', [100, 100], [98, 100]],
    ['a flat series at the lower limit', [0, 0], [0, 2]],
  ])('gives %s a span within the limits', (_, values, expectedDomain) => {
    expect(createValueAxis(values, PERCENT_AXIS).domain).toEqual(expectedDomain);
  });

  it('holds every value and has at least two ticks', () => {
    const value = fc.integer({ min: -3000, max: 1000 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(fc.array(value, { minLength: 1 }), (values) => {
        const { domain, ticks } = createValueAxis(values, PERCENT_AXIS);
        expect(domain[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(domain[1]).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.length).toBeGreaterThanOrEqual(2);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('downsamplePoints', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({
    x: index * 0.06,
    y: 50 + Math.sin(index),
  }));
  points[1234].y = 99;
  points[1235].y = 1;

  it('reduces 5,000 points to at most two for each point of width', () => {
    expect(downsamplePoints(points).length).toBeLessThanOrEqual(600);
  });

  it('keeps both ends and peaks of a single reading', () => {
    expect(downsamplePoints(points)).toEqual(
      expect.arrayContaining([points[0], points[1234], points[1235], points[4999]]),
    );
  });

  it('returns a sparse series unchanged', () => {
    const sparsePoints = [points[0], points[2000], points[4000]];
    expect(downsamplePoints(sparsePoints)).toEqual(sparsePoints);
  });
});

describe('findNearestPoint', () => {
  const points = [
    { x: 0, y: 1 },
    { x: 10, y: 2 },
    { x: 10, y: 3 },
  ];

  it('returns the first point for an x before the series', () => {
    expect(findNearestPoint(points, -50)).toBe(points[0]);
  });

  it('returns the last of points with equal x', () => {
    expect(findNearestPoint(points, 7)).toBe(points[2]);
  });
});
