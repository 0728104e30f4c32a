import { PlanRequiredError } from '@/lib/errors';

import {
  createBatchFixture,
  createBatchInput,
  createReadingFixture,
  loadBatch,
} from '../../../tests/support/fixtures';
import { createTestApp } from '../../../tests/support/testDevice';
import { updatePreferences } from '../settings';
import { createBatch, deleteBatch, updateBatch } from './batchWrites';

describe('createBatch', () => {
  it('dates the first stage event from startedAt', async () => {
    const { app, testDatabase } = await createTestApp();

    await createBatch(app, createBatchInput({ startedAt: '2026-12-01' }));

    expect(testDatabase.listRows('stageEvents')).toMatchObject([
      { fromStage: null, toStage: 'prep', at: '2026-12-01T00:00:00.000Z' },
    ]);
  });

  it.each([
    [{ name: '   ' }, { name: 'Enter a name' }],
    [{ name: 'a'.repeat(61) }, { name: 'Use at most 60 characters' }],
    [{ targetLossPct: 0.5 }, { targetLossPct: 'Target must be 1–70%' }],
    [{ targetLossPct: 71 }, { targetLossPct: 'Target must be 1–70%' }],
    [{ targetAgeDays: 1.5 }, { targetAgeDays: 'Target age must be 1–3650 whole days' }],
    [{ startedAt: '2027-01-12' }, { startedAt: 'The start date cannot be in the future' }],
  ])('refuses %j', async (overrides, fieldErrors) => {
    const { app } = await createTestApp();

    await expect(createBatch(app, createBatchInput(overrides))).rejects.toMatchObject({
      fieldErrors,
    });
  });

  it('counts an emoji as one character of the name', async () => {
    const { app } = await createTestApp();
    const name = '🧀'.repeat(60);

    expect((await createBatchFixture(app, { name })).name).toBe(name);
  });

  it('admits 2 of 3 concurrent requests on the free plan', async () => {
    const { app, testDatabase } = await createTestApp();

    await Promise.allSettled([1, 2, 3].map(() => createBatch(app, createBatchInput())));

    expect(testDatabase.listRows('batches')).toHaveLength(2);
  });
});

describe('after a paid plan lapses with 3 active batches', () => {
  async function createLapsedApp() {
    const { app } = await createTestApp({ plan: 'pro' });
    const batches = await Promise.all([1, 2, 3].map(() => createBatchFixture(app)));
    updatePreferences(app, { entitlement: 'free' });
    return { app, batchId: batches[2].id };
  }

  it('refuses a new batch', async () => {
    const { app } = await createLapsedApp();

    await expect(createBatch(app, createBatchInput())).rejects.toThrow(PlanRequiredError);
  });

  it('keeps the third batch editable', async () => {
    const { app, batchId } = await createLapsedApp();

    await updateBatch(app, batchId, createBatchInput({ name: 'Renamed' }));

    expect((await loadBatch(app, batchId)).name).toBe('Renamed');
  });
});

describe('updateBatch', () => {
  it('moves the first stage event with the start date', async () => {
    const { app, testDatabase } = await createTestApp();
    const { id } = await createBatchFixture(app);

    await updateBatch(app, id, createBatchInput({ startedAt: '2026-11-20' }));

    expect(testDatabase.listRows('stageEvents')[0].at).toBe('2026-11-20T00:00:00.000Z');
  });

  it('refuses a start date after the first reading', async () => {
    const { app } = await createTestApp();
    const { id } = await createBatchFixture(app);
    await createReadingFixture(app, id, { ph: 5, takenAt: '2026-12-05T10:00:00.000Z' });

    const update = updateBatch(app, id, createBatchInput({ startedAt: '2026-12-06' }));

    await expect(update).rejects.toMatchObject({
      fieldErrors: { startedAt: expect.stringContaining('5 Dec 2026') },
    });
  });
});

it('deletes the rows of one batch and no other', async () => {
  const { app, testDatabase } = await createTestApp();
  const keptBatch = await createBatchFixture(app);
  await createReadingFixture(app, keptBatch.id, { ph: 5 });
  const expectedTables = testDatabase.dumpTables();
  const deletedBatch = await createBatchFixture(app, { stage: 'aging' });
  await createReadingFixture(app, deletedBatch.id, { ph: 6 });

  await deleteBatch(app, deletedBatch.id);

  expect(testDatabase.dumpTables()).toEqual(expectedTables);
});
