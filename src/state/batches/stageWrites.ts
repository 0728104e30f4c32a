import { allocateSequence, getBatch, updateBatchRow } from '@/db/batches';
import type { Db } from '@/db/database';
import { insertReading } from '@/db/readings';
import { insertStageEvent } from '@/db/stageEvents';
import { t } from '@/i18n';
import { parseInput } from '@/lib/errors';
import type { Batch } from '@/lib/model';
import { createEmptyReadingInput } from '@/lib/readingInput';
import { createStageMoveSchema, type StageMoveInput } from '@/lib/stageInput';
import { getInitialWeightTime } from '@/lib/weightLoss';

import type { AppContext } from '../appContext';
import { requireBatchCapacity } from '../plan';
import { requirePositiveNetWeights } from '../readings/entryRules';
import { deactivateBatchRules, resumeBatchRules } from '../reminders/batchReminders';
import { getFormatter } from '../settings';
import { commitWrite } from '../writes';

async function insertInitialWeightAsReading(app: AppContext, db: Db, batch: Batch): Promise<void> {
  if (batch.initialWeightG === null) return;
  await insertReading(db, {
    ...createEmptyReadingInput(getInitialWeightTime(batch)),
    id: app.services.createId(),
    batchId: batch.id,
    sequence: await allocateSequence(db, batch.id),
    weightG: batch.initialWeightG,
    note: t('readings.formerInitialWeight'),
  });
}

/** Moves the batch one stage forward, or from finished back to ready. */
export function moveBatch(app: AppContext, batchId: string, input: StageMoveInput): Promise<void> {
  const now = app.services.clock.now();
  return commitWrite(app, ['batches', 'reminders'], async (db) => {
    const batch = await getBatch(db, batchId);
    const move = parseInput(createStageMoveSchema(batch, getFormatter(app), now), input);
    const { toStage, at } = move;
    const movedBatch = {
      ...batch,
      stage: toStage,
      stageChangedAt: at,
      updatedAt: now.toISOString(),
    };

    if (toStage === 'aging' && move.baselineWeightG !== null) {
      await insertInitialWeightAsReading(app, db, batch);
      movedBatch.initialWeightG = move.baselineWeightG;
      movedBatch.baselineAt = at;
    }
    if (toStage === 'finished') {
      await deactivateBatchRules(db, batchId);
      movedBatch.rating = move.rating;
      movedBatch.tastingNote = move.tastingNote;
    }
    if (batch.stage === 'finished') {
      await requireBatchCapacity(app, db);
      if (move.resumesReminders) await resumeBatchRules(db, batchId, now);
    }

    await updateBatchRow(db, movedBatch);
    if (toStage === 'aging') await requirePositiveNetWeights(app, db, batchId, 'baselineWeightG');
    const id = app.services.createId();
    await insertStageEvent(db, { id, batchId, fromStage: batch.stage, toStage, at });
  });
}
