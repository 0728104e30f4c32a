import type { ProductId, StoreEntitlement, StoreProduct } from '@/lib/billing';

export type PurchaseResult =
  | { status: 'purchased'; transactionId: string }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The app store. Each promise rejects when the store fails or cannot be reached. */
export interface BillingService {
  /** The store's page on which the user changes or cancels a subscription. */
  subscriptionsUrl: string;
  /** Resolves to at least one product. */
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May ask for the account's credentials. Resolves to null when the user cancels. */
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Call after saving the entitlement. Play refunds a purchase left unfinished for three days. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports approvals, renewals and refunds. Returns the unsubscribe function. */
  subscribeToTransactions(listener: () => void): () => void;
}
