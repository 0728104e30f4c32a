import { t } from '@/i18n';
import { PRODUCT_IDS, type StoreProduct } from '@/lib/billing';
import type { Entitlement } from '@/lib/model';

function getOfferKind({ productId, trial }: StoreProduct, entitlement: Entitlement) {
  if (productId === PRODUCT_IDS.annual) return trial ? 'trial' : 'annual';
  return entitlement === 'pro' ? 'switchToLifetime' : 'lifetime';
}

export function getOfferText(product: StoreProduct, entitlement: Entitlement) {
  const kind = getOfferKind(product, entitlement);
  const { displayPrice, trial } = product;
  const values = {
    price: displayPrice,
    trial: trial ? t(`paywall.trial.${trial.unit}`, { count: trial.count }) : '',
  };
  return {
    name: t(`paywall.offers.${kind}.name`),
    summary: t(`paywall.offers.${kind}.summary`, values),
    action: t(`paywall.offers.${kind}.action`),
    terms: t(`paywall.offers.${kind}.terms`, values),
  };
}
