import { getProductEntitlement, isHigherEntitlement, type ProductId } from '@/lib/billing';

import {
  applyStoreEntitlement,
  finishTransactions,
  getCachedEntitlement,
  refreshEntitlement,
  saveEntitlement,
} from './entitlementSync';
import { invalidateStoreEntitlement } from './storeQueries';
import type { AppContext } from '../appContext';

type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'alreadyOwned';

type RestoreOutcome =
  'restored' | 'pending' | 'nothingToRestore' | 'restoreCancelled' | 'restoreFailed';

export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

/** Play also answers "already owned" for a product whose payment is pending. */
async function recoverOwnedProduct(
  app: AppContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const report = await refreshEntitlement(app);
  if (report.ownedProductIds.includes(productId)) return 'purchased';
  return report.pendingProductIds.includes(productId) ? 'pending' : 'alreadyOwned';
}

export async function purchaseProduct(
  app: AppContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  try {
    const result = await app.services.billing.purchase(productId);
    if (result.status === 'alreadyOwned') return await recoverOwnedProduct(app, productId);
    if (result.status === 'purchased') {
      const entitlement = getProductEntitlement(productId);
      if (isHigherEntitlement(entitlement, getCachedEntitlement(app))) {
        saveEntitlement(app, entitlement);
      }
      finishTransactions(app, [result.transactionId]);
    }
    invalidateStoreEntitlement(app);
    return result.status;
  } catch {
    return 'failed';
  }
}

export async function restorePurchases(app: AppContext): Promise<RestoreOutcome> {
  try {
    const initial = getCachedEntitlement(app);
    const report = await app.services.billing.restore();
    if (!report) return 'restoreCancelled';
    await applyStoreEntitlement(app, report, initial);
    if (report.ownedProductIds.length > 0) return 'restored';
    return report.pendingProductIds.length > 0 ? 'pending' : 'nothingToRestore';
  } catch {
    return 'restoreFailed';
  }
}
