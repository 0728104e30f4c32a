import { isSameDay } from 'date-fns/isSameDay';

import { allocateSequences } from '@/db/batches';
import type { Db } from '@/db/database';
import { deleteReadingRows, insertEqualReadings } from '@/db/readings';
import { listPendingOccurrences } from '@/db/todayTasks';
import { t } from '@/i18n';
import { type ClimateInput, createClimateSchema } from '@/lib/climateInput';
import { toDate } from '@/lib/dates';
import { parseInput, RecordNotFoundError, ValidationError } from '@/lib/errors';
import type { Batch } from '@/lib/model';
import {
  createEmptyReadingInput,
  createReadingSchema,
  type ReadingInput,
} from '@/lib/readingInput';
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
    await completeDueRulesInTransaction(app, db, [batchId], 'weigh');
    return { takenAt, sequence, weightG };
  });
}

/** Applies the rules of a reading for `batch`, and names it in each message. */
function validateClimateReading(
  app: AppContext,
  batch: Pick<Batch, 'name' | 'startedAt'>,
  input: ReadingInput,
) {
  const { name, startedAt } = batch;
  const rules = { formatter: getFormatter(app), now: app.services.clock.now(), startedAt };
  const [issue] = createReadingSchema(rules).safeParse(input).error?.issues ?? [];
  if (issue) {
    const message = t('today.climate.batchError', { name, message: issue.message });
    throw new ValidationError({ [issue.path.join('.')]: message });
  }
}

/** Returns the ids of the readings. */
async function addClimateReadings(
  app: AppContext,
  db: Db,
  batchIds: string[],
  input: ReadingInput,
) {
  const batches = await allocateSequences(db, batchIds);
  if (batches.length < batchIds.length)
    throw new RecordNotFoundError('batch', batchIds.join(' or '));
  // Only the start date differs between the batches' rules, so the latest one decides.
  const newestBatch = batches.reduce((newest, batch) =>
    batch.startedAt > newest.startedAt ? batch : newest,
  );
  validateClimateReading(app, newestBatch, input);

  const identities = batches.map(({ batchId, sequence }) => ({
    id: app.services.createId(),
    batchId,
    sequence,
  }));
  await insertEqualReadings(db, identities, input);
  return identities.map(({ id }) => id);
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
    const readingIds = await addClimateReadings(app, db, batchIds, readingInput);
    const ruleChanges = isHumidityCheck
      ? await completeDueRulesInTransaction(app, db, batchIds, 'check_humidity')
      : [];
    return { readingIds, ruleChanges };
  });
  updatePreferences(app, { climateBatchIds: batchIds });
  return entry;
}

export function undoClimate(app: AppContext, entry: ClimateEntry): Promise<void> {
  return commitWrite(app, ['readings', 'reminders'], async (db) => {
    await deleteReadingRows(db, entry.readingIds);
    await undoRuleChangesInTransaction(db, entry.ruleChanges);
  });
}
