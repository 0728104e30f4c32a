import { useState } from 'react';

import type { ProductId } from '@/lib/billing';
import { type BillingOutcome, purchaseProduct, restorePurchases } from '@/state/billing/purchases';
import { useStoreEntitlement } from '@/state/billing/storeQueries';
import { useSetting } from '@/state/settings';
import { useApp } from '@/state/useApp';

import { useAction } from '../common/useAction';

type BillingRequest = 'purchase' | 'restore';

export interface BillingActions {
  activeRequest: BillingRequest | null;
  /** The result of the last request, or `pending` while the store reports a pending purchase. */
  outcome: BillingOutcome | null;
  purchase: (productId: ProductId) => void;
  restore: () => void;
}

/** Runs one purchase or restore at a time. */
export function useBillingActions(): BillingActions {
  const app = useApp();
  const runAction = useAction();
  const entitlement = useSetting('entitlement');
  const hasPendingPurchase = Boolean(useStoreEntitlement()?.pendingProductIds.length);
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome | null>(null);

  // An outcome such as "nothing to restore" no longer holds once the plan has changed.
  const [previousEntitlement, setPreviousEntitlement] = useState(entitlement);
  if (entitlement !== previousEntitlement) {
    setPreviousEntitlement(entitlement);
    setLastOutcome(null);
  }

  function runRequest(request: BillingRequest, sendRequest: () => Promise<BillingOutcome>) {
    void runAction(async () => {
      setActiveRequest(request);
      setLastOutcome(null);
      setLastOutcome(await sendRequest());
      setActiveRequest(null);
    });
  }

  return {
    activeRequest,
    outcome: lastOutcome ?? (hasPendingPurchase ? 'pending' : null),
    purchase: (productId) => runRequest('purchase', () => purchaseProduct(app, productId)),
    restore: () => runRequest('restore', () => restorePurchases(app)),
  };
}
