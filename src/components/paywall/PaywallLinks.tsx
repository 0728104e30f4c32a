import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { Button } from '@/ui/Button';

import type { BillingActions } from './useBillingActions';

export function PaywallLinks({ billing }: { billing: BillingActions }) {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      <Button
        variant="link"
        label={t('paywall.restore')}
        isBusy={billing.activeRequest === 'restore'}
        disabled={billing.activeRequest === 'purchase'}
        onPress={billing.restore}
      />
      <Button
        variant="link"
        label={t('paywall.terms.title')}
        onPress={() => router.navigate('/terms')}
      />
      <Button
        variant="link"
        label={t('paywall.privacy.title')}
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
    marginVertical: -spacing.sm,
  },
});
