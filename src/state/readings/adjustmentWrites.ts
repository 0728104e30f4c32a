import { allocateSequence, getBatch } from '@/db/batches';
import { findBatchDetail } from '@/db/batchSummaries';
import type { Db } from '@/db/database';
import { deleteAdjustmentRow, upsertAdjustment } from '@/db/weightAdjustments';
import { t } from '@/i18n';
import { type AdjustmentInput, createAdjustmentSchema } from '@/lib/adjustmentInput';
import { parseInput, ValidationError } from '@/lib/errors';
import type { WeightAdjustment } from '@/lib/model';
import { comparePositions } from '@/lib/weightLoss';

import type { AppContext } from '../appContext';
import { getFormatter } from '../settings';
import { commitWrite } from '../writes';
import { getEntryRules, requirePositiveNetWeights } from './entryRules';

async function requireAfterBaseline(app: AppContext, db: Db, adjustment: WeightAdjustment) {
  const batch = await findBatchDetail(db, adjustment.batchId);
  const baseline = batch?.weightStatus?.model.baseline;
  if (!baseline) throw new ValidationError({ weightBeforeG: t('validation.baselineRequired') });
  if (comparePositions(adjustment, baseline) < 0) {
    const time = getFormatter(app).formatDayAndTime(baseline.takenAt, app.services.clock.now());
    throw new ValidationError({ takenAt: t('validation.notAfterBaseline', { time }) });
  }
}

/** Adds an adjustment, or replaces `storedAdjustment`. */
export function saveAdjustment(
  app: AppContext,
  batchId: string,
  input: AdjustmentInput,
  storedAdjustment: WeightAdjustment | null = null,
): Promise<WeightAdjustment> {
  return commitWrite(app, ['readings'], async (db) => {
    const rules = await getEntryRules(app, db, batchId, storedAdjustment?.takenAt);
    const adjustment = {
      ...parseInput(createAdjustmentSchema(rules), input),
      id: storedAdjustment?.id ?? app.services.createId(),
      batchId,
      sequence: storedAdjustment?.sequence ?? (await allocateSequence(db, batchId)),
    };
    if (adjustment.takenAt !== storedAdjustment?.takenAt)
      await requireAfterBaseline(app, db, adjustment);
    await upsertAdjustment(db, adjustment);
    await requirePositiveNetWeights(app, db, batchId, 'weightAfterG');
    return adjustment;
  });
}

export function deleteAdjustment(app: AppContext, adjustment: WeightAdjustment): Promise<void> {
  return commitWrite(app, ['readings'], async (db) => {
    await deleteAdjustmentRow(db, adjustment.id);
    await requirePositiveNetWeights(app, db, adjustment.batchId, 'weightAfterG');
  });
}

export function restoreAdjustment(app: AppContext, adjustment: WeightAdjustment): Promise<void> {
  return commitWrite(app, ['readings'], async (db) => {
    await getBatch(db, adjustment.batchId);
    await upsertAdjustment(db, adjustment);
  });
}
