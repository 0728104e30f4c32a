import type { Settings } from '@/lib/model';

import type { Db } from './database';
import { settings } from './schema';

const SETTINGS_ROW_ID = 1;

export async function findSettings(db: Db): Promise<Settings | null> {
  const row = await db.select().from(settings).get();
  if (!row) return null;
  const { id, ...values } = row;
  return values;
}

export async function insertSettings(db: Db, values: Settings): Promise<void> {
  await db.insert(settings).values({ id: SETTINGS_ROW_ID, ...values });
}

export async function updateSettingsRow(db: Db, changes: Partial<Settings>): Promise<void> {
  await db.update(settings).set(changes);
}
