import { and, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { Reading } from '@/lib/model';
import type { ReadingInput } from '@/lib/readingInput';
import type { TimelinePosition, Weighing } from '@/lib/weightLoss';

import type { Db } from './database';
import { selectJsonRows } from './jsonRows';
import { HAS_WEIGHT, readings } from './schema';

const weighingColumns = {
  takenAt: readings.takenAt,
  sequence: readings.sequence,
  weightG: sql<number>`${readings.weightG}`,
};
const NEWEST_FIRST = [desc(readings.takenAt), desc(readings.sequence)];

function isBefore({ takenAt, sequence }: TimelinePosition): SQL {
  return sql`(${readings.takenAt}, ${readings.sequence}) < (${takenAt}, ${sequence})`;
}

export async function findReading(db: Db, readingId: string): Promise<Reading | null> {
  return (await db.select().from(readings).where(eq(readings.id, readingId)).get()) ?? null;
}

/** Every reading of the batch, oldest first. */
export function listAllReadings(db: Db, batchId: string): Promise<Reading[]> {
  return db
    .select()
    .from(readings)
    .where(eq(readings.batchId, batchId))
    .orderBy(readings.takenAt, readings.sequence);
}

/** Newest first. */
export function listLatestReadings(db: Db, batchId: string, limit: number): Promise<Reading[]> {
  return db
    .select()
    .from(readings)
    .where(eq(readings.batchId, batchId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Every weight reading of the batch, oldest first. */
export function listWeightReadings(db: Db, batchId: string): Promise<Weighing[]> {
  return db
    .select(weighingColumns)
    .from(readings)
    .where(and(eq(readings.batchId, batchId), HAS_WEIGHT))
    .orderBy(readings.takenAt, readings.sequence);
}

/** Skips the reading with the sequence of `position`, which is the one being edited. */
export async function findPreviousWeightReading(
  db: Db,
  batchId: string,
  position: TimelinePosition,
): Promise<Weighing | null> {
  const isOtherReading = ne(readings.sequence, position.sequence);
  const weighing = await db
    .select(weighingColumns)
    .from(readings)
    .where(and(eq(readings.batchId, batchId), HAS_WEIGHT, isBefore(position), isOtherReading))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  return weighing ?? null;
}

export async function insertReading(db: Db, reading: Reading): Promise<void> {
  await db.insert(readings).values(reading);
}

/** Inserts one reading with the same values for each of `identities`. */
export async function insertEqualReadings(
  db: Db,
  identities: Pick<Reading, 'id' | 'batchId' | 'sequence'>[],
  { takenAt, tempC, humidityPct, weightG, ph, note }: ReadingInput,
): Promise<void> {
  await db.run(sql`insert into "readings"
      ("id", "batchId", "sequence", "takenAt", "tempC", "humidityPct", "weightG", "ph", "note")
    select value ->> 'id', value ->> 'batchId', value ->> 'sequence',
      ${takenAt}, ${tempC}, ${humidityPct}, ${weightG}, ${ph}, ${note}
    from ${selectJsonRows(identities)}`);
}

export async function updateReadingRow(db: Db, { id, ...values }: Reading): Promise<void> {
  await db.update(readings).set(values).where(eq(readings.id, id));
}

export async function deleteReadingRows(db: Db, readingIds: string[]): Promise<void> {
  await db.delete(readings).where(inArray(readings.id, readingIds));
}
