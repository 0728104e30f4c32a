import { PRODUCT_IDS, STORE_TIMEOUT_MS } from '@/lib/billing';

import { createStoreBilling } from './storeBilling';
import { StoreBilling } from '../../../modules/store-billing';

jest.mock('../../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getTransactions: jest.fn(),
    syncAccount: jest.fn(),
    addListener: jest.fn(),
  },
}));

const { annual, lifetime } = PRODUCT_IDS;

const ANNUAL_PRODUCT = {
  productId: annual,
  offers: [
    {
      offerToken: 'regular',
      isEligible: true,
      phases: [{ displayPrice: '£12', isFree: false, period: 'P1Y', periodCount: 0 }],
    },
  ],
};
const LIFETIME_PRODUCT = {
  productId: lifetime,
  offers: [{ isEligible: true, phases: [{ displayPrice: '£30', isFree: false, periodCount: 0 }] }],
};

const billing = createStoreBilling();

beforeEach(() => {
  Object.values(StoreBilling).forEach((method) => method.mockReset());
  StoreBilling.getProducts.mockResolvedValue([LIFETIME_PRODUCT, ANNUAL_PRODUCT]);
  StoreBilling.getTransactions.mockResolvedValue([]);
});

describe('getProducts', () => {
  it('returns the store prices with the annual product first', async () => {
    expect(await billing.getProducts()).toEqual([
      { productId: annual, displayPrice: '£12', trial: null },
      { productId: lifetime, displayPrice: '£30', trial: null },
    ]);
  });

  it('omits a product that the store does not sell', async () => {
    StoreBilling.getProducts.mockResolvedValue([LIFETIME_PRODUCT]);
    expect(await billing.getProducts()).toMatchObject([{ productId: lifetime }]);
  });

  it('rejects when the store returns no product', async () => {
    StoreBilling.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toThrow('no offer');
  });
});

describe('purchase', () => {
  it.each([
    [annual, 'regular'],
    [lifetime, null],
  ])('launches %s with offerToken %s', async (productId, offerToken) => {
    await billing.purchase(productId);
    expect(StoreBilling.purchase).toHaveBeenCalledWith(productId, offerToken);
  });

  it('rejects when the product request times out', async () => {
    StoreBilling.getProducts.mockReturnValue(new Promise(() => {}));
    const assertion = expect(billing.purchase(annual)).rejects.toThrow('Timeout');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    await assertion;
  });
});

describe('getEntitlement', () => {
  it.each([
    ['purchased', { ownedProductIds: [annual], unfinishedTransactionIds: ['1'] }],
    ['pending', { pendingProductIds: [annual] }],
    ['revoked', { revokedProductIds: [annual], unfinishedTransactionIds: ['1'] }],
    ['expired', { unfinishedTransactionIds: ['1'] }],
  ])('maps an unfinished %s transaction', async (state, expectedLists) => {
    StoreBilling.getTransactions.mockResolvedValue([
      { transactionId: '1', productId: annual, state, isFinished: false },
    ]);
    expect(await billing.getEntitlement()).toEqual({
      ownedProductIds: [],
      pendingProductIds: [],
      revokedProductIds: [],
      unfinishedTransactionIds: [],
      ...expectedLists,
    });
  });

  it('does not ask for credentials', async () => {
    await billing.getEntitlement();
    expect(StoreBilling.syncAccount).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the owned products after the account syncs', async () => {
    StoreBilling.syncAccount.mockResolvedValue(true);
    StoreBilling.getTransactions.mockResolvedValue([
      { transactionId: '1', productId: lifetime, state: 'purchased', isFinished: true },
    ]);
    expect(await billing.restore()).toMatchObject({
      ownedProductIds: [lifetime],
      unfinishedTransactionIds: [],
    });
  });

  it('returns null when the user cancels the sign-in', async () => {
    StoreBilling.syncAccount.mockResolvedValue(false);
    expect(await billing.restore()).toBeNull();
  });
});

it('removes the native listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  StoreBilling.addListener.mockReturnValue(subscription);
  billing.subscribeToTransactions(() => {})();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
