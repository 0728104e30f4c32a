import { PlanRequiredError } from '@/lib/errors';
import { getEntryLossPct } from '@/lib/weightLoss';

import { moveBatch } from './stageWrites';
import {
  createBatchFixture,
  createReadingFixture,
  createStageMoveInput,
  loadBatch,
} from '../../../tests/support/fixtures';
import { createTestApp } from '../../../tests/support/testDevice';
import { saveAdjustment } from '../readings/adjustmentWrites';

it('writes one stage event for each move, Reopen included', async () => {
  const { app, testDatabase } = await createTestApp();
  const { id } = await createBatchFixture(app, { stage: 'finished' });

  await moveBatch(app, id, createStageMoveInput('ready'));

  expect(testDatabase.listRows('stageEvents').map(({ toStage }) => toStage)).toEqual([
    'prep',
    'aging',
    'ready',
    'finished',
    'ready',
  ]);
});

it.each(['prep', 'aging', 'finished'])('refuses a move from aging to %s', async (toStage) => {
  const { app } = await createTestApp();
  const { id } = await createBatchFixture(app, { stage: 'aging' });

  await expect(moveBatch(app, id, createStageMoveInput(toStage))).rejects.toThrow('toStage');
});

it.each([
  ['before the previous event', '2026-11-30T12:00:00.000Z', /^That is before the previous stage/],
  ['in the future', '2027-01-12T12:00:00.000Z', /^That time is in the future/],
])('refuses a date %s', async (_description, at, expectedMessage) => {
  const { app } = await createTestApp();
  const { id } = await createBatchFixture(app);

  await expect(moveBatch(app, id, createStageMoveInput('aging', { at }))).rejects.toMatchObject({
    fieldErrors: { at: expect.stringMatching(expectedMessage) },
  });
});

it('counts Reopen against the free limit', async () => {
  const { app } = await createTestApp();
  const { id } = await createBatchFixture(app, { stage: 'finished' });
  await createBatchFixture(app);
  await createBatchFixture(app);

  await expect(moveBatch(app, id, createStageMoveInput('ready'))).rejects.toThrow(
    PlanRequiredError,
  );
});

describe('a weight at the move to aging', () => {
  async function createRebasedBatch() {
    const { app, testDatabase } = await createTestApp();
    const { id } = await createBatchFixture(app, { initialWeightG: 1700 });
    const move = { at: '2026-12-15T10:00:00.000Z', baselineWeightG: 1600 };
    await moveBatch(app, id, createStageMoveInput('aging', move));
    await createReadingFixture(app, id, { weightG: 1200 });
    return { batch: await loadBatch(app, id), readings: testDatabase.listRows('readings') };
  }

  it('becomes the baseline', async () => {
    expect((await createRebasedBatch()).batch.weightStatus.lossPct).toBe(25);
  });

  it('keeps the earlier initial weight as a reading on the start date', async () => {
    expect((await createRebasedBatch()).readings[0]).toMatchObject({
      weightG: 1700,
      takenAt: '2026-12-01T00:00:00.000Z',
    });
  });

  it('gives readings older than the baseline no loss figure', async () => {
    const { batch, readings } = await createRebasedBatch();

    expect(getEntryLossPct(batch.weightStatus, readings[0])).toBeNull();
  });
});

it('leaves a coating from prep out of the weight at the move to aging', async () => {
  const { app } = await createTestApp();
  const { id } = await createBatchFixture(app, { initialWeightG: 2000 });
  const coating = { type: 'coating', weightBeforeG: 1700, weightAfterG: 1850, note: '' };
  await saveAdjustment(app, id, { ...coating, takenAt: '2026-12-10T10:00:00.000Z' });
  const move = { at: '2026-12-15T10:00:00.000Z', baselineWeightG: 1850 };

  await moveBatch(app, id, createStageMoveInput('aging', move));
  await createReadingFixture(app, id, { weightG: 1340 });

  expect((await loadBatch(app, id)).weightStatus.lossPct).toBe(30);
});
