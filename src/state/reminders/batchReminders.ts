import type { Db } from '@/db/database';
import type { Batch, ReminderTemplate } from '@/lib/model';

import type { AppContext } from '../appContext';

export async function insertRulesFromTemplates(
  _app: AppContext,
  _db: Db,
  _batch: Batch,
  _templates: ReminderTemplate[],
): Promise<void> {}
export async function deactivateBatchRules(_db: Db, _batchId: string): Promise<void> {}
export async function countResumableRules(_db: Db, _batchId: string, _now: Date): Promise<number> {
  return 0;
}
export async function resumeBatchRules(_db: Db, _batchId: string, _now: Date): Promise<void> {}
export async function listReminderTemplates(_db: Db, _batch: Batch): Promise<ReminderTemplate[]> {
  return [];
}
