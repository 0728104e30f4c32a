import { measureEstimates } from '../scripts/estimate/measureEstimates';
import { createPublishedCases } from '../scripts/estimate/publishedLogs';
import { createSyntheticCases, HELD_OUT_FAMILIES } from '../scripts/estimate/syntheticLogs';

describe.each([
  ...HELD_OUT_FAMILIES.map((family) => [
    `synthetic ${family} logs`,
    createSyntheticCases(family, 7, 500),
  ]),
  ['published logs with the last weight as target', createPublishedCases('last')],
])('on %s', (_, cases) => {
  const result = measureEstimates(cases);

  it('gives an estimate for at least 95% of cases', () => {
    expect(result.estimateCount / result.caseCount).toBeGreaterThanOrEqual(0.95);
  });

  it('has at most half the median error of a straight line', () => {
    expect(result.medianError).toBeLessThanOrEqual(result.straightLineError / 2);
  });

  it('holds the true day in at least 80% of ranges', () => {
    expect(result.coverage).toBeGreaterThanOrEqual(0.8);
  });
});
