import { eq, inArray } from 'drizzle-orm';

import type { WeightAdjustment } from '@/lib/model';

import type { Db } from './database';
import { weightAdjustments } from './schema';

export async function findAdjustment(
  db: Db,
  adjustmentId: string,
): Promise<WeightAdjustment | null> {
  const isMatch = eq(weightAdjustments.id, adjustmentId);
  return (await db.select().from(weightAdjustments).where(isMatch).get()) ?? null;
}

/** Oldest first. */
export function listAdjustments(db: Db, batchIds: string[]): Promise<WeightAdjustment[]> {
  return db
    .select()
    .from(weightAdjustments)
    .where(inArray(weightAdjustments.batchId, batchIds))
    .orderBy(weightAdjustments.takenAt, weightAdjustments.sequence);
}

export async function upsertAdjustment(db: Db, adjustment: WeightAdjustment): Promise<void> {
  await db
    .insert(weightAdjustments)
    .values(adjustment)
    .onConflictDoUpdate({ target: weightAdjustments.id, set: adjustment });
}

export async function deleteAdjustmentRow(db: Db, adjustmentId: string): Promise<void> {
  await db.delete(weightAdjustments).where(eq(weightAdjustments.id, adjustmentId));
}
