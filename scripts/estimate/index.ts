// Prints the error of estimateTargetDay on synthetic and published drying logs.

import { measureEstimates } from './measureEstimates';
import { createPublishedCases } from './publishedLogs';
import {
  createSyntheticCases,
  type EstimateCase,
  HELD_OUT_FAMILIES,
  TUNING_FAMILIES,
} from './syntheticLogs';

// The fit was tuned on seed 1 of TUNING_FAMILIES, so no row here uses that seed.
const FIRST_SEED = 101;
const CASES_PER_FAMILY = 2000;

function createRow(cases: EstimateCase[]) {
  const result = measureEstimates(cases);
  const formatFraction = (fraction: number) => `${(fraction * 100).toFixed(1)}%`;
  return {
    estimates: `${result.estimateCount} of ${result.caseCount}`,
    'median error': formatFraction(result.medianError),
    'straight line': formatFraction(result.straightLineError),
    'recent line': formatFraction(result.recentLineError),
    'in range': formatFraction(result.coverage),
  };
}

const syntheticSets = [...TUNING_FAMILIES, ...HELD_OUT_FAMILIES].map((family, index) => ({
  label: `synthetic ${family}${HELD_OUT_FAMILIES.includes(family) ? ' (held out)' : ''}`,
  cases: createSyntheticCases(family, FIRST_SEED + index, CASES_PER_FAMILY),
}));

console.table({
  ...Object.fromEntries(syntheticSets.map(({ label, cases }) => [label, createRow(cases)])),
  'synthetic, all': createRow(syntheticSets.flatMap(({ cases }) => cases)),
  'published, last weight as target': createRow(createPublishedCases('last')),
  'published, each weight as target': createRow(createPublishedCases('each')),
});
