import { useTranslation } from 'react-i18next';

import type { StoreProduct } from '@/lib/billing';
import { useSetting } from '@/state/settings';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { getOfferText } from './offerText';
import type { BillingActions } from './useBillingActions';

/** The button and the terms that pressing it accepts. */
export function PurchaseButton({
  product,
  billing,
}: {
  product: StoreProduct;
  billing: BillingActions;
}) {
  const { t } = useTranslation();
  const { action, terms } = getOfferText(product, useSetting('entitlement'));
  const isPurchasing = billing.activeRequest === 'purchase';
  return (
    <>
      <Button
        variant="paid"
        label={isPurchasing ? t('paywall.waitingForStore') : action}
        isBusy={isPurchasing}
        disabled={billing.activeRequest === 'restore'}
        onPress={() => billing.purchase(product.productId)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {terms}
      </Text>
    </>
  );
}
