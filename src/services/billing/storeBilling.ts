import { Platform } from 'react-native';

import { PRODUCT_IDS, STORE_TIMEOUT_MS, type StoreEntitlement } from '@/lib/billing';
import { withTimeout } from '@/lib/timeout';

import type { BillingService } from './billingService';
import { type SelectedOffer, selectOffer } from './offers';
import { type NativeTransaction, StoreBilling } from '../../../modules/store-billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

async function loadOffers(): Promise<SelectedOffer[]> {
  const products = await StoreBilling.getProducts([PRODUCT_IDS.annual], [PRODUCT_IDS.lifetime]);
  return Object.values(PRODUCT_IDS).flatMap((productId) => {
    const offers = products.find((product) => product.productId === productId)?.offers ?? [];
    return selectOffer(productId, offers) ?? [];
  });
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const transactions = await StoreBilling.getTransactions(Object.values(PRODUCT_IDS));

  function listProductIds(expectedState: NativeTransaction['state']) {
    return transactions
      .filter(({ state }) => state === expectedState)
      .map(({ productId }) => productId);
  }

  return {
    ownedProductIds: listProductIds('purchased'),
    pendingProductIds: listProductIds('pending'),
    revokedProductIds: listProductIds('revoked'),
    // Play refuses to acknowledge a purchase that is still pending.
    unfinishedTransactionIds: transactions
      .filter(({ state, isFinished }) => !isFinished && state !== 'pending')
      .map(({ transactionId }) => transactionId),
  };
}

export function createStoreBilling(): BillingService {
  return {
    subscriptionsUrl: Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_SUBSCRIPTIONS_URL,

    async getProducts() {
      const offers = await loadOffers();
      if (offers.length === 0) throw new Error('The store returned no offer for PRODUCT_IDS');
      return offers.map(({ product }) => product);
    },

    async purchase(productId) {
      // Play can fail a purchase that is launched with stale product details.
      const offers = await withTimeout(loadOffers(), STORE_TIMEOUT_MS);
      const offer = offers.find(({ product }) => product.productId === productId);
      if (!offer) throw new Error(`The store returned no offer for productId ${productId}`);
      return StoreBilling.purchase(productId, offer.offerToken);
    },

    async restore() {
      const isSynced = await StoreBilling.syncAccount();
      return isSynced ? withTimeout(getEntitlement(), STORE_TIMEOUT_MS) : null;
    },

    getEntitlement,

    finishTransaction: (transactionId) => StoreBilling.finishTransaction(transactionId),

    subscribeToTransactions(listener) {
      const subscription = StoreBilling.addListener('onTransactionsChanged', listener);
      return () => subscription.remove();
    },
  };
}
