import fc from 'fast-check';

import {
  calculateLossPct,
  createLossModel,
  getLossPct,
  getWeightStatus,
  isUnusualWeight,
  toWeighing,
} from './weightLoss';

function createWeighing(day: number, weightG: number) {
  return {
    takenAt: new Date(Date.UTC(2026, 0, 1 + day, 12)).toISOString(),
    sequence: day,
    weightG,
  };
}

function createAdjustment(day: number, type: string, weightBeforeG: number, weightAfterG: number) {
  const { takenAt, sequence } = createWeighing(day, weightAfterG);
  return { type, takenAt, sequence, weightBeforeG, weightAfterG };
}

function createModel(initialWeightG: number | null, adjustments = [], firstReading = null) {
  const batch = { initialWeightG, baselineAt: null, startedAt: '2026-01-01' };
  return createLossModel(batch, firstReading, adjustments);
}

describe('calculateLossPct', () => {
  it.each([
    [2000, 1800, 10],
    [2000, 1301, 35],
    [2000, 2001, -0.1],
    [1000, 1025, -2.5],
    [1000, 1000, 0],
    [100_000, 100_001, 0],
    [380, 244, 35.8],
    [2098, 1800, 14.2],
  ])('gives from %d g to %d g a loss of %d%%', (baselineG, weightG, expectedLossPct) => {
    expect(calculateLossPct(baselineG, weightG)).toBe(expectedLossPct);
  });

  it('agrees with integer arithmetic for whole grams', () => {
    const gramsArbitrary = fc.integer({ min: 1, max: 100_000 });
    fc.assert(
      fc.property(gramsArbitrary, gramsArbitrary, (baselineG, weightG) => {
        const differenceG = BigInt(Math.abs(baselineG - weightG));
        const expectedTenths = (differenceG * 2000n + BigInt(baselineG)) / (2n * BigInt(baselineG));

        expect(Math.abs(calculateLossPct(baselineG, weightG))).toBe(Number(expectedTenths) / 10);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

describe('getWeightStatus', () => {
  it('has no loss while the initial weight is the only value', () => {
    expect(getWeightStatus(createModel(2000), null, 12).lossPct).toBeNull();
  });

  it('has no loss while one reading is the only value', () => {
    const reading = createWeighing(1, 900);

    expect(getWeightStatus(createModel(null, [], reading), reading, null).lossPct).toBeNull();
  });

  it('measures from the first reading when initialWeightG is null', () => {
    const model = createModel(null, [], createWeighing(1, 1000));

    expect(getWeightStatus(model, createWeighing(5, 900), null).lossPct).toBe(10);
  });

  it('reaches a target with 2 decimals by its displayed figure', () => {
    expect(getWeightStatus(createModel(1000), createWeighing(9, 667), 33.33).isTargetReached).toBe(
      true,
    );
  });

  it('reaches the target by the displayed figure', () => {
    expect(getWeightStatus(createModel(2000), createWeighing(9, 1301), 35).isTargetReached).toBe(
      true,
    );
  });
});

describe('a cut', () => {
  const model = createModel(1200, [createAdjustment(30, 'cut', 840, 700)]);

  it('leaves the loss at 30.0%', () => {
    expect(getWeightStatus(model, createWeighing(29, 840), null).lossPct).toBe(30);
  });

  it('measures a later 650 g as 35.0%', () => {
    expect(getLossPct(model, createWeighing(40, 650))).toBe(35);
  });

  it('does not change an earlier reading', () => {
    expect(getLossPct(model, createWeighing(10, 1080))).toBe(10);
  });
});

describe('a coating of lard from 1,700 g to 1,850 g on 2,098 g', () => {
  const status = getWeightStatus(
    createModel(2098, [createAdjustment(18, 'coating', 1700, 1850)]),
    null,
    30,
  );

  it('leaves the loss at 19.0%', () => {
    expect(status.lossPct).toBe(19);
  });

  it('moves the scale weight for a 30% target to 1,619 g', () => {
    expect(Math.round(status.targetWeightG)).toBe(1619);
  });
});

it('never changes the loss at the moment of an adjustment', () => {
  const ratioArbitrary = fc.integer({ min: 30, max: 99 }).map((percent) => percent / 100);
  const stepArbitrary = fc.record({
    change: fc.constantFrom('cut', 'addCoating', 'removeCoating'),
    dryingRatio: ratioArbitrary,
    changeRatio: ratioArbitrary,
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }), (steps) => {
      let weightG = 5000;
      const adjustments = steps.map(({ change, dryingRatio, changeRatio }, index) => {
        const weightBeforeG = weightG * dryingRatio;
        weightG = weightBeforeG * (change === 'addCoating' ? 1 + changeRatio : changeRatio);
        const type = change === 'cut' ? 'cut' : 'coating';
        return createAdjustment(2 * index + 2, type, weightBeforeG, weightG);
      });
      const model = createModel(5000, adjustments);

      for (const adjustment of adjustments) {
        const weighingBefore = createWeighing(adjustment.sequence - 1, adjustment.weightBeforeG);
        expect(getLossPct(model, toWeighing(adjustment))).toBe(getLossPct(model, weighingBefore));
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it.each([
  [700, false],
  [699, true],
  [1300, false],
  [1301, true],
])('treats %d g after 1000 g as unusual: %s', (weightG, isExpectedUnusual) => {
  expect(isUnusualWeight(1000, weightG)).toBe(isExpectedUnusual);
});
