import { t } from '@/i18n';
import { isHigherEntitlement, resolveEntitlement, type StoreEntitlement } from '@/lib/billing';
import type { Entitlement } from '@/lib/model';
import { createSerialTask } from '@/lib/serialTask';

import { loadProducts, loadStoreEntitlement, publishStoreEntitlement } from './storeQueries';
import type { AppContext } from '../appContext';
import { subscribeToAppStatus } from '../appStatus';
import { updatePreferences } from '../settings';
import { showToast } from '../toast';

export function getCachedEntitlement(app: AppContext): Entitlement {
  return app.settingsStore.getState().entitlement;
}

export function saveEntitlement(app: AppContext, entitlement: Entitlement): void {
  const isUpgrade = isHigherEntitlement(entitlement, getCachedEntitlement(app));
  const entitlementCheckedAt = app.services.clock.now().toISOString();
  updatePreferences(app, { entitlement, entitlementCheckedAt });
  if (isUpgrade) showToast(app, { message: t('paywall.unlocked') });
}

/** A transaction that fails to finish is in the next report, whose refresh tries again. */
export function finishTransactions(app: AppContext, transactionIds: string[]): void {
  void Promise.allSettled(transactionIds.map((id) => app.services.billing.finishTransaction(id)));
}

function checkStoreReachable(app: AppContext): Promise<boolean> {
  return loadProducts(app).then(
    () => true,
    () => false,
  );
}

/** Saves what `report` proves. `initial` is the cached entitlement at the time of its request. */
export async function applyStoreEntitlement(
  app: AppContext,
  report: StoreEntitlement,
  initial: Entitlement,
): Promise<void> {
  let entitlement = resolveEntitlement(initial, report);
  if (entitlement === null && initial === 'pro' && (await checkStoreReachable(app))) {
    entitlement = 'free';
  }
  // A purchase that completed during the request is newer than the report.
  const current = getCachedEntitlement(app);
  if (entitlement && (current === initial || isHigherEntitlement(entitlement, current))) {
    saveEntitlement(app, entitlement);
  }
  publishStoreEntitlement(app, report);
  finishTransactions(app, report.unfinishedTransactionIds);
}

/** Rejects, and keeps the cached entitlement, on a store error or a timeout. */
export async function refreshEntitlement(app: AppContext): Promise<StoreEntitlement> {
  const initial = getCachedEntitlement(app);
  const report = await loadStoreEntitlement(app);
  await applyStoreEntitlement(app, report, initial);
  return report;
}

/** Refreshes on launch, on foreground and on each transaction. Returns the stop function. */
export function startEntitlementSync(app: AppContext): () => void {
  const runRefresh = createSerialTask(async () => {
    // Being offline is normal in a cellar, and the next foreground tries again.
    await refreshEntitlement(app).catch(() => undefined);
  });
  const requestRefresh = () => void runRefresh();
  const unsubscribeFunctions = [
    app.services.billing.subscribeToTransactions(requestRefresh),
    subscribeToAppStatus('active', requestRefresh),
  ];
  requestRefresh();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
