import fc from 'fast-check';

import { estimateTargetDay } from './targetEstimate';

/** Weekly points from day 7. */
function createPoints(...lossPcts: number[]) {
  return lossPcts.map((lossPct, index) => ({ day: 7 * (index + 1), lossPct }));
}

const SQUARE_ROOT_POINTS = [4, 16, 36].map((day) => ({ day, lossPct: 5 * Math.sqrt(day) }));

it('stretches the remaining time of an exact power law by a fifth', () => {
  // The power law reaches 35% on day 49, 13 days after the last point.
  expect(estimateTargetDay(SQUARE_ROOT_POINTS, 35).expectedDay).toBeCloseTo(36 + 13 * 1.2);
});

it('holds the true day of a constant rate in its range', () => {
  const { earliestDay, latestDay } = estimateTargetDay(createPoints(7, 14, 21), 35);
  expect(earliestDay).toBeLessThan(35);
  expect(latestDay).toBeGreaterThan(35);
});

it('estimates after an initial weight gain', () => {
  expect(estimateTargetDay(createPoints(-2, 4, 9), 30)).not.toBeNull();
});

it.each([
  ['no points', []],
  ['two weights after the baseline', [{ day: 0, lossPct: 0 }, ...createPoints(8, 14)]],
  ['three weights on two days', [...createPoints(8, 14), { day: 14.01, lossPct: 14.2 }]],
  ['a flat weight', createPoints(10, 10, 10)],
  ['a weight that has levelled off', createPoints(10, 20, 20, 20)],
  ['a weight that barely moves', createPoints(20, 20.2, 20.4, 20.5)],
  ['a rising weight', createPoints(12, 11, 10)],
  ['a weight that has started to rise', createPoints(8, 15, 20, 19, 18)],
  ['only negative losses', createPoints(-5, -3, -1)],
  ['a reached target', createPoints(20, 30, 35)],
  ['a target more than three years away', createPoints(0.1, 0.2, 0.3)],
])('returns null for %s', (_, points) => {
  expect(estimateTargetDay(points, 35)).toBeNull();
});

it('ignores the order of points, and points that are not finite', () => {
  const points = [...SQUARE_ROOT_POINTS, { day: 20, lossPct: NaN }].reverse();
  expect(estimateTargetDay(points, 35)).toEqual(estimateTargetDay(SQUARE_ROOT_POINTS, 35));
});

it('uses the last of two weights on one day', () => {
  const points = [{ day: 36, lossPct: 12 }, ...SQUARE_ROOT_POINTS];
  expect(estimateTargetDay(points, 35)).toEqual(estimateTargetDay(SQUARE_ROOT_POINTS, 35));
});

it('returns an ordered range after the last point, with a far end at most 3.5 times the near', () => {
  const point = fc.record({
    day: fc.integer({ min: 0, max: 400 }),
    lossPct: fc.integer({ min: -100, max: 600 }).map((tenths) => tenths / 10),
  });
  fc.assert(
    fc.property(fc.array(point), fc.integer({ min: 1, max: 70 }), (points, targetLossPct) => {
      const estimate = estimateTargetDay(points, targetLossPct);
      fc.pre(estimate !== null);
      const lastDay = Math.max(...points.map(({ day }) => day));
      expect(estimate.earliestDay).toBeGreaterThan(lastDay);
      expect(estimate.expectedDay).toBeGreaterThan(estimate.earliestDay);
      expect(estimate.latestDay).toBeGreaterThan(estimate.expectedDay);
      expect(estimate.latestDay - lastDay).toBeLessThan(3.5 * (estimate.earliestDay - lastDay));
    }),
    { seed: 1, numRuns: 300 },
  );
});
