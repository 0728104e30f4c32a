import {
  deleteBatchRow,
  findEarliestEntryTime,
  getBatch,
  insertBatch,
  updateBatchRow,
} from '@/db/batches';
import type { Db } from '@/db/database';
import { insertStageEvent, updateFirstStageEvent } from '@/db/stageEvents';
import { t } from '@/i18n';
import { type BatchInput, createBatchSchema } from '@/lib/batchInput';
import { toDate, toLocalDate } from '@/lib/dates';
import { parseInput, ValidationError } from '@/lib/errors';
import type { Batch, LocalDate, Recipe } from '@/lib/model';
import { type TastingInput, tastingSchema } from '@/lib/stageInput';

import type { AppContext } from '../appContext';
import { requireBatchCapacity, requirePaidPlan } from '../plan';
import { requirePositiveNetWeights } from '../readings/entryRules';
import {
  deactivateBatchRules,
  insertRulesFromTemplates,
  resetBatchEvents,
} from '../reminders/batchReminders';
import { getFormatter } from '../settings';
import { commitWrite } from '../writes';

/** What a new batch takes from a recipe or an earlier batch, besides the fields of its form. */
type BatchTemplate = Pick<Batch, 'recipeId'> & Pick<Recipe, 'defaultReminders'>;

export async function createBatch(
  app: AppContext,
  input: BatchInput,
  template?: BatchTemplate,
): Promise<Batch> {
  if (template) requirePaidPlan(app, 'recipes');
  const { clock, createId } = app.services;
  const now = clock.now();
  const values = parseInput(createBatchSchema(getFormatter(app), now), input);
  const batch: Batch = {
    ...values,
    id: createId(),
    stage: 'prep',
    stageChangedAt: toDate(values.startedAt).toISOString(),
    recipeId: template?.recipeId ?? null,
    baselineAt: null,
    rating: null,
    tastingNote: '',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
  await commitWrite(app, ['batches', 'reminders'], async (db) => {
    await requireBatchCapacity(app, db);
    await insertBatch(db, batch);
    await insertStageEvent(db, {
      id: createId(),
      batchId: batch.id,
      fromStage: null,
      toStage: 'prep',
      at: batch.stageChangedAt,
    });
    await insertRulesFromTemplates(app, db, batch, template?.defaultReminders ?? []);
  });
  return batch;
}

/** Returns the batch's new `stageChangedAt`. */
async function moveStartDate(app: AppContext, db: Db, batch: Batch, startedAt: LocalDate) {
  const earliestEntryTime = await findEarliestEntryTime(db, batch.id);
  if (earliestEntryTime !== null && toLocalDate(earliestEntryTime) < startedAt) {
    const date = getFormatter(app).formatDate(earliestEntryTime);
    throw new ValidationError({ startedAt: t('validation.startAfterEntry', { date }) });
  }
  const startTime = toDate(startedAt).toISOString();
  await updateFirstStageEvent(db, batch.id, startTime);
  return batch.stage === 'prep' ? startTime : batch.stageChangedAt;
}

export function updateBatch(
  app: AppContext,
  batchId: string,
  changes: Partial<BatchInput>,
): Promise<void> {
  const now = app.services.clock.now();
  return commitWrite(app, ['batches'], async (db) => {
    const batch = await getBatch(db, batchId);
    const values = parseInput(createBatchSchema(getFormatter(app), now, batch.startedAt), {
      ...batch,
      ...changes,
    });
    const stageChangedAt =
      values.startedAt === batch.startedAt
        ? batch.stageChangedAt
        : await moveStartDate(app, db, batch, values.startedAt);
    // The title of a calendar event holds the name.
    if (values.name !== batch.name) await resetBatchEvents(db, batchId);
    await updateBatchRow(db, {
      ...batch,
      ...values,
      stageChangedAt,
      updatedAt: now.toISOString(),
    });
    await requirePositiveNetWeights(app, db, batchId, 'initialWeightG');
  });
}

export function updateTasting(
  app: AppContext,
  batchId: string,
  input: TastingInput,
): Promise<void> {
  const updatedAt = app.services.clock.now().toISOString();
  return commitWrite(app, ['journal'], async (db) => {
    const batch = await getBatch(db, batchId);
    await updateBatchRow(db, { ...batch, ...parseInput(tastingSchema, input), updatedAt });
  });
}

export function deleteBatch(app: AppContext, batchId: string): Promise<void> {
  return commitWrite(app, ['batches', 'reminders'], async (db) => {
    // Queues the removal of the calendar events, whose ids the cascade would erase.
    await deactivateBatchRules(db, batchId);
    await deleteBatchRow(db, batchId);
  });
}
