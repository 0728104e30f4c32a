import { getBatch } from '@/db/batches';
import { findBatchDetail } from '@/db/batchSummaries';
import type { Db } from '@/db/database';
import { listWeightReadings } from '@/db/readings';
import { listAdjustments } from '@/db/weightAdjustments';
import { t } from '@/i18n';
import { ValidationError } from '@/lib/errors';
import type { EntryRules } from '@/lib/fieldSchemas';
import type { IsoDateTime } from '@/lib/model';
import { findWeighingWithinTare } from '@/lib/weightLoss';

import type { AppContext } from '../appContext';
import { getFormatter } from '../settings';

/** Throws RecordNotFoundError when the batch has been deleted. */
export async function getEntryRules(
  app: AppContext,
  db: Db,
  batchId: string,
  storedTime?: IsoDateTime,
): Promise<EntryRules> {
  const { startedAt } = await getBatch(db, batchId);
  return { formatter: getFormatter(app), now: app.services.clock.now(), startedAt, storedTime };
}

/** Call after a write, inside its transaction. Refuses a history in which a coating is all of a weight. */
export async function requirePositiveNetWeights(
  app: AppContext,
  db: Db,
  batchId: string,
  fieldName: string,
): Promise<void> {
  const adjustments = await listAdjustments(db, [batchId]);
  if (!adjustments.some(({ type }) => type === 'coating')) return;
  const model = (await findBatchDetail(db, batchId))?.weightStatus?.model;
  const weighing = model && findWeighingWithinTare(model, await listWeightReadings(db, batchId));
  if (weighing) {
    const date = getFormatter(app).formatDate(weighing.takenAt);
    throw new ValidationError({ [fieldName]: t('validation.tareLeavesNothing', { date }) });
  }
}
