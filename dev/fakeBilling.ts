import { PRODUCT_IDS, type ProductId, type StoreEntitlement } from '@/lib/billing';
import type { Entitlement } from '@/lib/model';
import type { BillingService } from '@/services/billing/billingService';

const SLOW_RESPONSE_MS = 3000;

const PLAN_PRODUCT_IDS: Record<Entitlement, ProductId[]> = {
  free: [],
  pro: [PRODUCT_IDS.annual],
  lifetime: [PRODUCT_IDS.lifetime],
};

type Outcome = 'succeed' | 'cancel' | 'fail' | 'slow' | 'pending' | 'unavailable';

interface FakeBilling extends BillingService {
  /** `slow` and `unavailable` apply to every request; `cancel` and `fail` also to `restore`. */
  setOutcome(outcome: Outcome): void;
  /** Changes what the account owns and emits no transaction, as when a subscription expires. */
  setPlan(plan: Entitlement): void;
  setTrialEligibility(isEligible: boolean): void;
  settlePendingPurchases(decision: 'approve' | 'decline'): void;
  revokePurchase(productId: ProductId): void;
  listUnfinishedTransactionIds(): string[];
}

export function createFakeBilling(
  options: { plan?: Entitlement; outcome?: Outcome } = {},
): FakeBilling {
  let outcome = options.outcome ?? 'succeed';
  let ownedIds = new Set(PLAN_PRODUCT_IDS[options.plan ?? 'free']);
  let isTrialEligible = !ownedIds.has(PRODUCT_IDS.annual);
  const pendingIds = new Set<ProductId>();
  const revokedIds = new Set<ProductId>();
  const unfinishedTransactionIds = new Set<string>();
  const listeners = new Set<() => void>();

  async function simulateRequest() {
    if (outcome === 'unavailable') throw new Error('Fake store outcome is "unavailable"');
    if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  /** Resolves to false when the user cancels the store's sheet. */
  async function simulatePrompt() {
    await simulateRequest();
    if (outcome === 'fail') throw new Error('Fake store outcome is "fail"');
    return outcome !== 'cancel';
  }

  function completePurchase(productId: ProductId): string {
    const transactionId = `transaction-${productId}`;
    ownedIds.add(productId);
    revokedIds.delete(productId);
    unfinishedTransactionIds.add(transactionId);
    if (productId === PRODUCT_IDS.annual) isTrialEligible = false;
    return transactionId;
  }

  function createReport(): StoreEntitlement {
    return {
      ownedProductIds: [...ownedIds],
      pendingProductIds: [...pendingIds],
      revokedProductIds: [...revokedIds],
      unfinishedTransactionIds: [...unfinishedTransactionIds],
    };
  }

  function notifyListeners() {
    for (const listener of listeners) listener();
  }

  return {
    subscriptionsUrl: 'https://store.example/subscriptions',
    async getProducts() {
      await simulateRequest();
      const trial = isTrialEligible ? ({ count: 7, unit: 'day' } as const) : null;
      return [
        { productId: PRODUCT_IDS.annual, displayPrice: '$14.99', trial },
        { productId: PRODUCT_IDS.lifetime, displayPrice: '$39.99', trial: null },
      ];
    },
    async purchase(productId) {
      if (!(await simulatePrompt())) return { status: 'cancelled' };
      if (ownedIds.has(productId) || pendingIds.has(productId)) return { status: 'alreadyOwned' };
      if (outcome === 'pending') {
        pendingIds.add(productId);
        return { status: 'pending' };
      }
      return { status: 'purchased', transactionId: completePurchase(productId) };
    },
    async restore() {
      return (await simulatePrompt()) ? createReport() : null;
    },
    async getEntitlement() {
      await simulateRequest();
      return createReport();
    },
    async finishTransaction(transactionId) {
      await simulateRequest();
      unfinishedTransactionIds.delete(transactionId);
    },
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setPlan(plan) {
      ownedIds = new Set(PLAN_PRODUCT_IDS[plan]);
    },
    setTrialEligibility(isEligible) {
      isTrialEligible = isEligible;
    },
    settlePendingPurchases(decision) {
      if (decision === 'approve') pendingIds.forEach(completePurchase);
      pendingIds.clear();
      notifyListeners();
    },
    revokePurchase(productId) {
      ownedIds.delete(productId);
      revokedIds.add(productId);
      notifyListeners();
    },
    listUnfinishedTransactionIds: () => [...unfinishedTransactionIds],
  };
}
