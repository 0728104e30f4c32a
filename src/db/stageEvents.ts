import { and, eq, isNull, sql } from 'drizzle-orm';

import type { IsoDateTime, StageEvent } from '@/lib/model';

import type { Db } from './database';
import { stageEvents } from './schema';

/** In the order of the moves, which is insertion order: events are only ever appended. */
export function listStageEvents(db: Db, batchId: string): Promise<StageEvent[]> {
  return db
    .select()
    .from(stageEvents)
    .where(eq(stageEvents.batchId, batchId))
    .orderBy(sql`rowid`);
}

export async function insertStageEvent(db: Db, event: StageEvent): Promise<void> {
  await db.insert(stageEvents).values(event);
}

export async function updateFirstStageEvent(
  db: Db,
  batchId: string,
  at: IsoDateTime,
): Promise<void> {
  await db
    .update(stageEvents)
    .set({ at })
    .where(and(eq(stageEvents.batchId, batchId), isNull(stageEvents.fromStage)));
}
