import { PRODUCT_IDS } from '@/lib/billing';

import { selectOffer } from './offers';

const REGULAR_PHASE = { displayPrice: '12,99 €', isFree: false, period: 'P1Y', periodCount: 0 };
const REGULAR_OFFER = { offerToken: 'regular', isEligible: true, phases: [REGULAR_PHASE] };

function createTrialOffer(phaseOverrides = {}) {
  const phase = { displayPrice: '0 €', isFree: true, period: 'P1W', periodCount: 1 };
  const phases = [{ ...phase, ...phaseOverrides }, REGULAR_PHASE];
  return { offerToken: 'trial', isEligible: true, phases };
}

function selectAnnualOffer(...offers) {
  return selectOffer(PRODUCT_IDS.annual, offers);
}

it('selects an eligible trial, with its token and the regular price', () => {
  expect(selectAnnualOffer(REGULAR_OFFER, createTrialOffer())).toEqual({
    offerToken: 'trial',
    product: {
      productId: PRODUCT_IDS.annual,
      displayPrice: '12,99 €',
      trial: { count: 7, unit: 'day' },
    },
  });
});

it.each([
  ['P3D', 1, { count: 3, unit: 'day' }],
  ['P2W', 1, { count: 14, unit: 'day' }],
  ['P1M', 2, { count: 2, unit: 'month' }],
  ['P1Y', 1, { count: 1, unit: 'year' }],
])('parses a trial of period %s and periodCount %i', (period, periodCount, expectedTrial) => {
  const offer = selectAnnualOffer(createTrialOffer({ period, periodCount }));
  expect(offer.product.trial).toEqual(expectedTrial);
});

it.each([
  ['ineligible', { ...createTrialOffer(), isEligible: false }],
  ['not free', createTrialOffer({ isFree: false })],
  ['of an unknown period', createTrialOffer({ period: '' })],
  [
    'followed by a discount',
    { ...createTrialOffer(), phases: [...createTrialOffer().phases, REGULAR_PHASE] },
  ],
])('selects the regular offer when the introductory offer is %s', (_description, offer) => {
  expect(selectAnnualOffer(offer, REGULAR_OFFER)).toMatchObject({
    offerToken: 'regular',
    product: { trial: null },
  });
});

it('returns null when the only base plan is not yearly', () => {
  const phases = [{ ...REGULAR_PHASE, period: 'P1M' }];
  expect(selectAnnualOffer({ ...REGULAR_OFFER, phases })).toBeNull();
});
