import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsPaidPlan } from '@/state/plan';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Banner } from '@/ui/Banner';

export function WidgetFailureBanner() {
  const { t } = useTranslation();
  const hasFailure = useStore(useApp().widgetSyncStore, (state) => state.hasFailure);
  const isPaid = useIsPaidPlan();
  if (!hasFailure || !isPaid) return null;
  return (
    <View style={styles.banner}>
      <Banner icon={LayoutGrid} message={t('widgets.publishFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg } });
