import { findBatchDetail } from '@/db/batchSummaries';
import type { BatchInput } from '@/lib/batchInput';
import type { Stage } from '@/lib/model';
import { createEmptyReadingInput, type ReadingInput } from '@/lib/readingInput';
import type { StageMoveInput } from '@/lib/stageInput';
import { NEXT_STAGES } from '@/lib/stages';
import { createBatch } from '@/state/batches/batchWrites';
import { moveBatch } from '@/state/batches/stageWrites';
import { addReading } from '@/state/readings/readingWrites';

// Fixtures go through the use cases, so they hold only states that the app can reach.

export function createBatchInput(overrides: Partial<BatchInput> = {}): BatchInput {
  return {
    name: 'Test Cheddar',
    kind: 'cheese',
    startedAt: '2026-12-01',
    initialWeightG: null,
    targetLossPct: null,
    targetAgeDays: null,
    notes: '',
    ...overrides,
  };
}

export function createStageMoveInput(toStage: Stage, overrides: Partial<StageMoveInput> = {}) {
  return {
    toStage,
    at: new Date().toISOString(),
    baselineWeightG: null,
    resumesReminders: false,
    rating: null,
    tastingNote: '',
    ...overrides,
  };
}

export function loadBatch(app, batchId: string) {
  return app.database.read((db) => findBatchDetail(db, batchId));
}

export async function moveBatchToStage(app, batchId: string, expectedStage: Stage) {
  let { stage } = await loadBatch(app, batchId);
  while (stage !== expectedStage) {
    stage = NEXT_STAGES[stage];
    await moveBatch(app, batchId, createStageMoveInput(stage));
  }
}

export async function createBatchFixture(
  app,
  { stage = 'prep', ...overrides }: Partial<BatchInput> & { stage?: Stage } = {},
) {
  const { id } = await createBatch(app, createBatchInput(overrides));
  await moveBatchToStage(app, id, stage);
  return loadBatch(app, id);
}

export function createReadingInput(overrides: Partial<ReadingInput>): ReadingInput {
  return { ...createEmptyReadingInput(new Date().toISOString()), ...overrides };
}

export function createReadingFixture(app, batchId: string, overrides: Partial<ReadingInput>) {
  return addReading(app, batchId, createReadingInput(overrides));
}
