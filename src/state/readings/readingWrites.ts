import { allocateSequence, getBatch } from '@/db/batches';
import type { Db } from '@/db/database';
import { deleteReadingRows, findReading, insertReading, updateReadingRow } from '@/db/readings';
import { parseInput, requireRecord } from '@/lib/errors';
import type { Reading } from '@/lib/model';
import { createReadingSchema, type ReadingInput } from '@/lib/readingInput';

import type { AppContext } from '../appContext';
import { commitWrite } from '../writes';
import { getEntryRules, requirePositiveNetWeights } from './entryRules';

/** Validates and inserts a reading inside the transaction of the caller. */
export async function addReadingInTransaction(
  app: AppContext,
  db: Db,
  batchId: string,
  input: ReadingInput,
): Promise<Reading> {
  const rules = await getEntryRules(app, db, batchId);
  const reading = {
    ...parseInput(createReadingSchema(rules), input),
    id: app.services.createId(),
    batchId,
    sequence: await allocateSequence(db, batchId),
  };
  await insertReading(db, reading);
  if (reading.weightG !== null) await requirePositiveNetWeights(app, db, batchId, 'weightG');
  return reading;
}

export function addReading(
  app: AppContext,
  batchId: string,
  input: ReadingInput,
): Promise<Reading> {
  return commitWrite(app, ['readings'], (db) => addReadingInTransaction(app, db, batchId, input));
}

export function updateReading(
  app: AppContext,
  readingId: string,
  input: ReadingInput,
): Promise<void> {
  return commitWrite(app, ['readings'], async (db) => {
    const reading = requireRecord(await findReading(db, readingId), 'reading', readingId);
    const rules = await getEntryRules(app, db, reading.batchId, reading.takenAt);
    await updateReadingRow(db, { ...reading, ...parseInput(createReadingSchema(rules), input) });
    await requirePositiveNetWeights(app, db, reading.batchId, 'weightG');
  });
}

export function deleteReading(app: AppContext, readingId: string): Promise<void> {
  return commitWrite(app, ['readings'], (db) => deleteReadingRows(db, [readingId]));
}

/** Undoes deleteReading. The reading keeps its `sequence`, and so its order among equal times. */
export function restoreReading(app: AppContext, reading: Reading): Promise<void> {
  return commitWrite(app, ['readings'], async (db) => {
    await getBatch(db, reading.batchId);
    await insertReading(db, reading);
  });
}
