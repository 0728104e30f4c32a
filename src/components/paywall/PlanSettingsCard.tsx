import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { PRODUCT_IDS } from '@/lib/billing';
import { FREE_ACTIVE_BATCH_LIMIT } from '@/lib/plan';
import { useStoreEntitlement } from '@/state/billing/storeQueries';
import { useSetting } from '@/state/settings';
import { useServices } from '@/state/useApp';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { OutcomeBanner } from './OutcomeBanner';
import { useBillingActions } from './useBillingActions';
import { useOpenLink } from '../common/useOpenLink';

function PlanStatusCard() {
  const { t } = useTranslation();
  const entitlement = useSetting('entitlement');
  return (
    <Card tone="paid" style={styles.stack}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="label" color="onPaid">
            {t('paywall.plan.label')}
          </Text>
          <Text role="heading" variant="title" color="onPaid">
            {t(`paywall.plan.${entitlement}.title`)}
          </Text>
        </View>
        <IllustrationTile subject="cheese" variant="ready" shape="outlined" size={46} />
      </View>
      <Text variant="detail" color="onPaid">
        {t(`paywall.plan.${entitlement}.text`, { limit: FREE_ACTIVE_BATCH_LIMIT })}
      </Text>
      {entitlement !== 'lifetime' && (
        <Button
          variant="paper"
          size="compact"
          label={t(entitlement === 'free' ? 'common.upgrade' : 'paywall.plan.switchToLifetime')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </Card>
  );
}

export function PlanSettingsCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { subscriptionsUrl } = useServices().billing;
  const openLink = useOpenLink();
  const { activeRequest, outcome, restore } = useBillingActions();
  const entitlement = useSetting('entitlement');
  const ownsAnnual = useStoreEntitlement()?.ownedProductIds.includes(PRODUCT_IDS.annual);
  const hasBothProducts = entitlement === 'lifetime' && ownsAnnual;

  return (
    <View style={styles.stack}>
      <PlanStatusCard />
      <Card padded={false}>
        {(entitlement === 'pro' || hasBothProducts) && (
          <>
            <ListRow
              icon={CreditCard}
              title={t('paywall.plan.manage')}
              subtitle={hasBothProducts ? t('paywall.plan.overlap') : undefined}
              trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
              onPress={() => openLink(subscriptionsUrl)}
            />
            <Divider isInset />
          </>
        )}
        <ListRow
          icon={RotateCcw}
          title={t('paywall.restore')}
          trailing={
            activeRequest && (
              <ActivityIndicator aria-label={t('paywall.waitingForStore')} color={colors.paid} />
            )
          }
          onPress={restore}
        />
      </Card>
      <OutcomeBanner outcome={outcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
