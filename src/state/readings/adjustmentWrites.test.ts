import { deleteAdjustment, saveAdjustment } from './adjustmentWrites';
import {
  createBatchFixture,
  createReadingFixture,
  loadBatch,
} from '../../../tests/support/fixtures';
import { createTestApp } from '../../../tests/support/testDevice';

const CUT = {
  type: 'cut',
  takenAt: '2027-01-01T12:00:00.000Z',
  weightBeforeG: 840,
  weightAfterG: 700,
  note: '',
};

/** 1,200 g at the start and 650 g today. */
async function createDriedBatch() {
  const { app, testDatabase } = await createTestApp();
  const { id } = await createBatchFixture(app, { initialWeightG: 1200 });
  await createReadingFixture(app, id, { weightG: 650 });
  const getLossPct = async () => (await loadBatch(app, id)).weightStatus.lossPct;
  return { app, testDatabase, id, getLossPct };
}

it('applies a back-dated cut to later readings', async () => {
  const { app, id, getLossPct } = await createDriedBatch();

  await saveAdjustment(app, id, CUT);

  expect(await getLossPct()).toBe(35);
});

it('recalculates the loss after an edit', async () => {
  const { app, id, getLossPct } = await createDriedBatch();
  const adjustment = await saveAdjustment(app, id, CUT);

  await saveAdjustment(app, id, { ...CUT, weightAfterG: 672 }, adjustment);

  expect(await getLossPct()).toBe(32.3);
});

it('returns to the bare formula after a deletion', async () => {
  const { app, id, getLossPct } = await createDriedBatch();

  await deleteAdjustment(app, await saveAdjustment(app, id, CUT));

  expect(await getLossPct()).toBe(45.8);
});

it('does not apply to a reading with the same time that was entered earlier', async () => {
  const { app, id, getLossPct } = await createDriedBatch();
  const takenAt = new Date().toISOString();

  await saveAdjustment(app, id, { ...CUT, takenAt, weightBeforeG: 650, weightAfterG: 325 });

  expect(await getLossPct()).toBe(45.8);
});

it.each([
  ['a cut that gains weight', { weightAfterG: 900 }, 'weightAfterG'],
  ['a tare that leaves nothing', { type: 'coating', weightAfterG: 1490 }, 'weightAfterG'],
  ['a coating without a change', { type: 'coating', weightAfterG: 840 }, 'weightAfterG'],
  ['a missing weight', { weightBeforeG: null }, 'weightBeforeG'],
])('refuses %s and saves nothing', async (_description, overrides, fieldName) => {
  const { app, id, testDatabase } = await createDriedBatch();

  await expect(saveAdjustment(app, id, { ...CUT, ...overrides })).rejects.toThrow(
    `Invalid fields: ${fieldName}`,
  );

  expect(testDatabase.listRows('weightAdjustments')).toEqual([]);
});

it('refuses a date before the baseline', async () => {
  const { app } = await createTestApp();
  const { id } = await createBatchFixture(app);
  await createReadingFixture(app, id, { weightG: 650 });

  await expect(saveAdjustment(app, id, CUT)).rejects.toMatchObject({
    fieldErrors: { takenAt: 'Choose a time after the starting weight (Today, 18:04)' },
  });
});

it('refuses a batch without a baseline', async () => {
  const { app } = await createTestApp();
  const { id } = await createBatchFixture(app);

  await expect(saveAdjustment(app, id, CUT)).rejects.toThrow('weightBeforeG');
});

it('refuses a reading that weighs less than the coating', async () => {
  const { app, id } = await createDriedBatch();
  await saveAdjustment(app, id, { ...CUT, type: 'coating', weightAfterG: 990 });

  await expect(createReadingFixture(app, id, { weightG: 140 })).rejects.toThrow('weightG');
});
