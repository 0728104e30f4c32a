import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BatchSummary } from '@/lib/batchSummary';
import type { Curve } from '@/lib/curves';
import { createForecast, expireForecast } from '@/lib/forecast';
import { useNow } from '@/state/minute';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';

import { CurveCard } from './CurveCard';
import { ForecastNote } from './ForecastNote';
import { getBatchPath } from '../common/navigation';

export function LossCard({ batch, curve }: { batch: BatchSummary; curve: Curve }) {
  const { t } = useTranslation();
  const now = useNow();
  const latestForecast = useMemo(() => createForecast(batch, curve.points), [batch, curve]);
  const forecast = expireForecast(latestForecast, now);

  return (
    <CurveCard curve={curve} band={forecast?.band}>
      {forecast && <ForecastNote forecast={forecast} />}
      <Button
        variant="link"
        icon={ChartSpline}
        label={t('curves.compare.open')}
        onPress={() => router.navigate(getBatchPath(batch.id, 'compare'))}
        style={styles.compareButton}
      />
    </CurveCard>
  );
}

const styles = StyleSheet.create({ compareButton: { marginBottom: -spacing.sm } });
