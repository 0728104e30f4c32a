import { countBatches } from '@/db/batches';
import type { Db } from '@/db/database';
import { PlanRequiredError } from '@/lib/errors';
import { canActivateBatch, isPaidPlan, type PaidFeature } from '@/lib/plan';

import type { AppContext } from './appContext';
import { useSetting } from './settings';

export function requirePaidPlan(app: AppContext, feature: PaidFeature): void {
  if (!isPaidPlan(app.settingsStore.getState().entitlement)) throw new PlanRequiredError(feature);
}

async function hasBatchCapacity(app: AppContext, db: Db): Promise<boolean> {
  const { entitlement } = app.settingsStore.getState();
  return canActivateBatch(entitlement, (await countBatches(db)).active);
}

/** Call inside the transaction that activates the batch, so that two writes cannot both pass. */
export async function requireBatchCapacity(app: AppContext, db: Db): Promise<void> {
  if (!(await hasBatchCapacity(app, db))) throw new PlanRequiredError('batches');
}

export function checkBatchCapacity(app: AppContext): Promise<boolean> {
  return app.database.read((db) => hasBatchCapacity(app, db));
}

export function useIsPaidPlan(): boolean {
  return isPaidPlan(useSetting('entitlement'));
}
