import { PRODUCT_IDS, type ProductId, type StoreProduct, type TrialPeriod } from '@/lib/billing';

import type { NativeOffer, NativePricingPhase } from '../../../modules/store-billing';

const ANNUAL_PERIOD = 'P1Y';

const PERIOD_UNITS: Record<string, TrialPeriod | undefined> = {
  D: { count: 1, unit: 'day' },
  W: { count: 7, unit: 'day' },
  M: { count: 1, unit: 'month' },
  Y: { count: 1, unit: 'year' },
};

export interface SelectedOffer {
  product: StoreProduct;
  offerToken: string | null;
}

function parseTrial({ isFree, period = '', periodCount }: NativePricingPhase): TrialPeriod | null {
  const [, amount, designator = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const unitPeriod = PERIOD_UNITS[designator];
  if (!isFree || !unitPeriod) return null;
  return {
    count: Number(amount) * unitPeriod.count * Math.max(periodCount, 1),
    unit: unitPeriod.unit,
  };
}

/** Returns null for an offer whose terms the paywall cannot state, such as a discounted year. */
function parseOffer(productId: ProductId, offer: NativeOffer): SelectedOffer | null {
  const [regularPhase, introductoryPhase, ...earlierPhases] = [...offer.phases].reverse();
  if (!offer.isEligible || !regularPhase || earlierPhases.length > 0) return null;
  if (productId === PRODUCT_IDS.annual && regularPhase.period !== ANNUAL_PERIOD) return null;
  const trial = introductoryPhase ? parseTrial(introductoryPhase) : null;
  if (introductoryPhase && !trial) return null;
  return {
    product: { productId, displayPrice: regularPhase.displayPrice, trial },
    offerToken: offer.offerToken ?? null,
  };
}

/** Selects the free trial when the account is eligible for one, and otherwise the regular price. */
export function selectOffer(productId: ProductId, offers: NativeOffer[]): SelectedOffer | null {
  const candidates = offers.flatMap((offer) => parseOffer(productId, offer) ?? []);
  return candidates.find(({ product }) => product.trial) ?? candidates[0] ?? null;
}
