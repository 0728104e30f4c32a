import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { getProductEntitlement, isHigherEntitlement, type ProductId } from '@/lib/billing';
import { parsePaywallParams } from '@/lib/paywallParams';
import { isPaidPlan } from '@/lib/plan';
import { useProducts } from '@/state/billing/storeQueries';
import { useSetting } from '@/state/settings';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { OutcomeBanner } from './OutcomeBanner';
import { PaywallHero } from './PaywallHero';
import { PaywallLinks } from './PaywallLinks';
import { PlanComparison } from './PlanComparison';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';
import { PurchaseButton } from './PurchaseButton';
import { StoreUnavailable } from './StoreUnavailable';
import { useBillingActions } from './useBillingActions';
import { useLeavePaywall } from './useLeavePaywall';

/** In a shorter window, at a text scale of 1, a pinned footer would hide most of the content. */
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 600;

export function PaywallScreen({ params }: { params: Record<string, unknown> }) {
  const { t } = useTranslation();
  const { feature, next } = parsePaywallParams(params);
  const entitlement = useSetting('entitlement');
  const leavePaywall = useLeavePaywall(next);
  const billing = useBillingActions();
  const productsQuery = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const unscaledHeight = useWindowDimensions().height / useTextScale();
  const isFooterPinned = unscaledHeight >= MIN_PINNED_FOOTER_WINDOW_HEIGHT;

  const canUpgrade = entitlement !== 'lifetime';
  const isLoading = canUpgrade && productsQuery.isPending;
  const upgrades = (productsQuery.data ?? []).filter(({ productId }) =>
    isHigherEntitlement(getProductEntitlement(productId), entitlement),
  );
  const selectedProduct = upgrades.find(({ productId }) => productId === selectedId) ?? upgrades[0];

  const actions = (
    <>
      <OutcomeBanner outcome={billing.outcome} />
      {isLoading && (
        <Button variant="paid" label={t('paywall.loadingPrices')} isBusy onPress={() => {}} />
      )}
      {canUpgrade && productsQuery.isError && (
        <StoreUnavailable onRetry={() => void productsQuery.refetch()} />
      )}
      {selectedProduct && <PurchaseButton product={selectedProduct} billing={billing} />}
      {isPaidPlan(entitlement) && (
        <Button
          variant={canUpgrade ? 'secondary' : 'paid'}
          label={t('paywall.continue')}
          onPress={leavePaywall}
        />
      )}
      <PaywallLinks billing={billing} />
    </>
  );

  return (
    <Screen footer={isFooterPinned ? actions : undefined}>
      <ScrollView contentContainerStyle={styles.content}>
        <PaywallHero feature={feature} />
        <PlanComparison feature={feature} />
        {isLoading && <PlanOptionsSkeleton />}
        {selectedProduct && (
          <PlanOptions
            products={upgrades}
            selectedId={selectedProduct.productId}
            onSelect={setSelectedId}
            disabled={billing.activeRequest !== null}
          />
        )}
        {!isFooterPinned && actions}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
