import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_ACTIVE_BATCH_LIMIT, type PaidFeature } from '@/lib/plan';
import { useSetting } from '@/state/settings';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Text } from '@/ui/Text';

import { useCloseRoute } from '../common/navigation';

const TILE_SIZE = 46;

export function PaywallHero({ feature }: { feature: PaidFeature | undefined }) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const entitlement = useSetting('entitlement');
  const headline = entitlement === 'free' ? (feature ?? 'general') : entitlement;
  return (
    <Card tone="paid" style={styles.card}>
      <View style={styles.topRow}>
        <IllustrationTile subject="cheese" variant="ready" shape="outlined" size={TILE_SIZE} />
        <IllustrationTile subject="charcuterie" variant="aging" shape="outlined" size={TILE_SIZE} />
        <Text variant="label" color="onPaid" maxFontSizeMultiplier={1} style={styles.productName}>
          {t('paywall.productName')}
        </Text>
        <IconButton
          icon={X}
          variant="plain"
          color="onPaid"
          label={t('common.close')}
          onPress={closeRoute}
        />
      </View>
      <Text role="heading" variant="title" color="onPaid">
        {t(`paywall.headlines.${headline}.title`)}
      </Text>
      <Text variant="detail" color="onPaid">
        {t(`paywall.headlines.${headline}.text`, { limit: FREE_ACTIVE_BATCH_LIMIT })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.sm,
    marginBottom: spacing.sm,
  },
  productName: { flex: 1, paddingLeft: spacing.xs },
});
