import { type Entitlement, ENTITLEMENTS } from './model';

/** The same ids are configured in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  annual: 'app.rindbook.pro.annual',
  lifetime: 'app.rindbook.pro.lifetime',
} as const;

export type ProductId = (typeof PRODUCT_IDS)[keyof typeof PRODUCT_IDS];

export const STORE_TIMEOUT_MS = 10_000;

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month' | 'year';
}

export interface StoreProduct {
  productId: ProductId;
  /** The regular price, formatted by the store. */
  displayPrice: string;
  /** Null when the product has no free trial, or the account is not eligible for it. */
  trial: TrialPeriod | null;
}

/** What the store reports for the account. Offline, its lists can be incomplete. */
export interface StoreEntitlement {
  ownedProductIds: string[];
  pendingProductIds: string[];
  revokedProductIds: string[];
  unfinishedTransactionIds: string[];
}

export function getProductEntitlement(productId: ProductId): Entitlement {
  return productId === PRODUCT_IDS.lifetime ? 'lifetime' : 'pro';
}

export function isHigherEntitlement(entitlement: Entitlement, other: Entitlement): boolean {
  return ENTITLEMENTS.indexOf(entitlement) > ENTITLEMENTS.indexOf(other);
}

/**
 * Returns the entitlement that `report` proves, or null when `cached` is a paid plan that the report
 * neither lists nor revokes, which is also how an offline store can answer.
 */
export function resolveEntitlement(
  cached: Entitlement,
  report: StoreEntitlement,
): Entitlement | null {
  const { ownedProductIds, revokedProductIds } = report;
  if (ownedProductIds.includes(PRODUCT_IDS.lifetime)) return 'lifetime';
  if (cached === 'lifetime' && !revokedProductIds.includes(PRODUCT_IDS.lifetime)) return null;
  if (ownedProductIds.includes(PRODUCT_IDS.annual)) return 'pro';
  // An old refund stays in the history, so a revoked annual plan is no proof against a newer one.
  return cached === 'pro' ? null : 'free';
}
