import { z } from 'zod';

import { ENTITLEMENTS } from '@/lib/model';

const MAX_BATCH_COUNT = 10_000;
const MAX_READING_COUNT = 10_000;

const scenarioSchema = z.object({
  /** Replaces the dev database. */
  scenario: z.enum(['empty', 'sample', 'large']).optional(),
  batchCount: z.coerce.number().int().min(1).max(MAX_BATCH_COUNT).default(1000),
  readingCount: z.coerce.number().int().min(0).max(MAX_READING_COUNT).default(100),
  /** Extends every batch and recipe name to the maximum length. */
  longNames: z.enum(['spaced', 'unbroken']).optional(),
  plan: z.enum(ENTITLEMENTS).optional(),
  store: z.enum(['succeed', 'cancel', 'fail', 'slow', 'pending', 'unavailable']).optional(),
});

export type Scenario = z.infer<typeof scenarioSchema>;

export const SCENARIO_PARAMETERS = Object.keys(scenarioSchema.shape);

export function parseScenario(queryString: string): Scenario {
  return scenarioSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
