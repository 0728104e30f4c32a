import { addDays } from 'date-fns/addDays';

import { toDate } from '@/lib/dates';

import { createBatchFixture, createReadingFixture, loadBatch } from './fixtures';

/** A batch of 1,000 g with one weight reading for each [days since startedAt, weightG]. */
export async function createWeighedBatchFixture(app, weighings: number[][], overrides = {}) {
  const { id, startedAt } = await createBatchFixture(app, { initialWeightG: 1000, ...overrides });
  for (const [day, weightG] of weighings) {
    const takenAt = addDays(toDate(startedAt), day).toISOString();
    await createReadingFixture(app, id, { takenAt, weightG });
  }
  return loadBatch(app, id);
}

/** Losses of 10, 20 and 30%. From the default start date, the last is on 6 January 2027. */
export const DRYING_WEIGHINGS = [
  [4, 900],
  [16, 800],
  [36, 700],
];
