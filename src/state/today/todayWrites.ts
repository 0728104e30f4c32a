import { isSameDay } from 'date-fns/isSameDay';

import { getBatch } from '@/db/batches';
import type { Db } from '@/db/database';
import { deleteReadingRow } from '@/db/readings';
import { listPendingOccurrences } from '@/db/todayTasks';
import { t } from '@/i18n';
import { type ClimateInput, createClimateSchema } from '@/lib/climateInput';
import { toDate } from '@/lib/dates';
import { parseInput, ValidationError } from '@/lib/errors';
import { createEmptyReadingInput, type ReadingInput } from '@/lib/readingInput';
import type { TaskGroupKey } from '@/lib/todayTasks';
import type { Weighing } from '@/lib/weightLoss';

import type { AppContext } from '../appContext';
import { addReadingInTransaction } from '../readings/readingWrites';
import {
  completeDueRulesInTransaction,
  completeReminders,
  type RuleChange,
  undoRuleChangesInTransaction,
} from '../reminders/completionWrites';
import { getFormatter, updatePreferences } from '../settings';
import { commitWrite } from '../writes';

/** Completes every pending task that the group had at `loadedAt`, on screen or not. */
export async function completeTaskGroup(
  app: AppContext,
  group: TaskGroupKey,
  loadedAt: Date,
): Promise<RuleChange[]> {
  const occurrences = await app.database.read((db) => listPendingOccurrences(db, group, loadedAt));
  return completeReminders(app, occurrences);
}

/** Saves the weight and completes the batch's weigh tasks of today, both or neither. */
export function saveWeighIn(app: AppContext, batchId: string, weightG: number): Promise<Weighing> {
  const input = { ...createEmptyReadingInput(app.services.clock.now().toISOString()), weightG };
  return commitWrite(app, ['readings', 'reminders'], async (db) => {
    const { takenAt, sequence } = await addReadingInTransaction(app, db, batchId, input);
    await completeDueRulesInTransaction(app, db, batchId, 'weigh');
    return { takenAt, sequence, weightG };
  });
}

/** Adds the name of the batch to each validation message, because the form covers many batches. */
async function addClimateReading(app: AppContext, db: Db, batchId: string, input: ReadingInput) {
  try {
    return await addReadingInTransaction(app, db, batchId, input);
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const { name } = await getBatch(db, batchId);
    const fieldErrors = Object.entries(error.fieldErrors).map(([fieldName, message]) => [
      fieldName,
      t('today.climate.batchError', { name, message }),
    ]);
    throw new ValidationError(Object.fromEntries(fieldErrors));
  }
}

/** What logClimate wrote, which is all that Undo needs. */
interface ClimateEntry {
  readingIds: string[];
  ruleChanges: RuleChange[];
}

/** Saves one reading to each batch of `input.batchIds`, or to none of them. */
export async function logClimate(app: AppContext, input: ClimateInput): Promise<ClimateEntry> {
  const now = app.services.clock.now();
  const { batchIds, ...measures } = parseInput(createClimateSchema(getFormatter(app), now), input);
  const readingInput = { ...createEmptyReadingInput(measures.takenAt), ...measures };
  const isHumidityCheck = measures.humidityPct !== null && isSameDay(toDate(measures.takenAt), now);

  const entry = await commitWrite(app, ['readings', 'reminders'], async (db) => {
    const readingIds: string[] = [];
    const ruleChanges: RuleChange[] = [];
    for (const batchId of batchIds) {
      readingIds.push((await addClimateReading(app, db, batchId, readingInput)).id);
      if (!isHumidityCheck) continue;
      ruleChanges.push(
        ...(await completeDueRulesInTransaction(app, db, batchId, 'check_humidity')),
      );
    }
    return { readingIds, ruleChanges };
  });
  updatePreferences(app, { climateBatchIds: batchIds });
  return entry;
}

export function undoClimate(app: AppContext, entry: ClimateEntry): Promise<void> {
  return commitWrite(app, ['readings', 'reminders'], async (db) => {
    for (const readingId of entry.readingIds) await deleteReadingRow(db, readingId);
    await undoRuleChangesInTransaction(db, entry.ruleChanges);
  });
}
