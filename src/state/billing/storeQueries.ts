import { useQuery } from '@tanstack/react-query';

import { STORE_TIMEOUT_MS, type StoreEntitlement, type StoreProduct } from '@/lib/billing';
import { withTimeout } from '@/lib/timeout';

import type { AppContext } from '../appContext';
import { useApp } from '../useApp';

const PRODUCTS_KEY = ['billing', 'products'];
const ENTITLEMENT_KEY = ['billing', 'entitlement'];

export function loadProducts(app: AppContext): Promise<StoreProduct[]> {
  return withTimeout(app.services.billing.getProducts(), STORE_TIMEOUT_MS);
}

export function loadStoreEntitlement(app: AppContext): Promise<StoreEntitlement> {
  return withTimeout(app.services.billing.getEntitlement(), STORE_TIMEOUT_MS);
}

/** Passes a newer report to the screens that use `useStoreEntitlement`. */
export function publishStoreEntitlement(app: AppContext, report: StoreEntitlement): void {
  app.queryClient.setQueryData(ENTITLEMENT_KEY, report);
}

export function invalidateStoreEntitlement(app: AppContext): void {
  void app.queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY });
}

/** Loads on each mount, because prices and trial eligibility change outside the app. */
export function useProducts() {
  const app = useApp();
  return useQuery({ queryKey: PRODUCTS_KEY, queryFn: () => loadProducts(app), gcTime: 0 });
}

/** For hints such as a pending purchase. Access depends only on the cached `entitlement`. */
export function useStoreEntitlement(): StoreEntitlement | undefined {
  const app = useApp();
  return useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => loadStoreEntitlement(app),
    staleTime: 0,
  }).data;
}
