import type { Entitlement } from './model';

export const FREE_ACTIVE_BATCH_LIMIT = 2;

export const PAID_FEATURES = ['batches', 'curves', 'recipes', 'pdf', 'widgets'] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

export function isPaidPlan(entitlement: Entitlement): boolean {
  return entitlement !== 'free';
}

export function canActivateBatch(entitlement: Entitlement, activeBatchCount: number): boolean {
  return isPaidPlan(entitlement) || activeBatchCount < FREE_ACTIVE_BATCH_LIMIT;
}
