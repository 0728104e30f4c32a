import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { createWidgetContent } from '@/lib/widgetSnapshot';
import { useNow } from '@/state/minute';
import { useIsPaidPlan } from '@/state/plan';
import { useFormatter } from '@/state/settings';
import { useWidgetBatches } from '@/state/widgets/widgetQueries';
import { spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { WidgetPreview } from './WidgetPreview';
import { openPaywall } from '../common/navigation';
import { RouteSheet } from '../common/RouteSheet';
import { SheetLoader } from '../common/SheetLoader';

function SetupSteps() {
  const { t } = useTranslation();
  const steps = t(`widgets.steps.${Platform.OS === 'android' ? 'android' : 'ios'}`, {
    returnObjects: true,
  });
  return (
    <View style={styles.steps}>
      <Text role="heading" variant="heading">
        {t('widgets.stepsTitle')}
      </Text>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge label={String(index + 1)} tone="muted" />
          <Text variant="detail" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('widgets.lockNote')}
      </Text>
    </View>
  );
}

export function WidgetsSheet() {
  const { t } = useTranslation();
  const query = useWidgetBatches();
  const isPaid = useIsPaidPlan();
  const formatter = useFormatter();
  const now = useNow();
  const upgradeButton = (
    <Button variant="paid" label={t('common.upgrade')} onPress={() => openPaywall('widgets')} />
  );

  return (
    <SheetLoader title={t('widgets.title')} query={query}>
      {(batches) => (
        <RouteSheet title={t('widgets.title')} footer={isPaid ? undefined : upgradeButton}>
          <Text variant="detail" color="textSecondary">
            {t('widgets.description')}
          </Text>
          <WidgetPreview
            label={t(`widgets.previews.${isPaid ? 'current' : 'paid'}`)}
            content={createWidgetContent({ batches, isPaid: true, formatter, now })}
          />
          {!isPaid && (
            <WidgetPreview
              label={t('widgets.previews.free')}
              content={createWidgetContent({ batches, isPaid, formatter, now })}
            />
          )}
          <SetupSteps />
        </RouteSheet>
      )}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingTop: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepText: { flex: 1 },
});
