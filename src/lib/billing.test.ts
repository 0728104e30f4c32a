import { PRODUCT_IDS, resolveEntitlement } from './billing';

const { annual, lifetime } = PRODUCT_IDS;

describe('resolveEntitlement', () => {
  it.each([
    { cached: 'free', expected: 'free' },
    { cached: 'free', owned: [annual], expected: 'pro' },
    { cached: 'free', owned: [annual, lifetime], expected: 'lifetime' },
    { cached: 'free', owned: ['other.product'], expected: 'free' },
    { cached: 'free', pending: [lifetime], expected: 'free' },
    { cached: 'pro', expected: null },
    { cached: 'pro', revoked: [annual], expected: null },
    { cached: 'pro', owned: [lifetime], expected: 'lifetime' },
    { cached: 'lifetime', expected: null },
    { cached: 'lifetime', owned: [annual], expected: null },
    { cached: 'lifetime', revoked: [annual], expected: null },
    { cached: 'lifetime', revoked: [lifetime], expected: 'free' },
    { cached: 'lifetime', revoked: [lifetime], owned: [annual], expected: 'pro' },
    { cached: 'lifetime', revoked: [lifetime], owned: [lifetime], expected: 'lifetime' },
  ])(
    'returns $expected for cached $cached, owned $owned, pending $pending, revoked $revoked',
    ({ cached, owned = [], pending = [], revoked = [], expected }) => {
      const report = {
        ownedProductIds: owned,
        pendingProductIds: pending,
        revokedProductIds: revoked,
        unfinishedTransactionIds: [],
      };
      expect(resolveEntitlement(cached, report)).toBe(expected);
    },
  );
});
