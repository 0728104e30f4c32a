import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchSummary } from '@/lib/batchSummary';
import { createCurves, type Curve, hasEnoughPoints } from '@/lib/curves';
import { useCurveReadings } from '@/state/curves/curveQueries';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Text } from '@/ui/Text';

import { CurveCard } from './CurveCard';
import { CurvesPreview } from './CurvesPreview';
import { LossCard } from './LossCard';
import { QueryStatus } from '../common/QueryStatus';
import { PaidGate } from '../paywall/PaidGate';

function CurveCards({ batch, curves }: { batch: BatchSummary; curves: Curve[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.cards}>
      {curves.map((curve) =>
        curve.kind === 'loss' ? (
          <LossCard key={curve.kind} batch={batch} curve={curve} />
        ) : (
          <CurveCard key={curve.kind} curve={curve} />
        ),
      )}
      {curves.some(hasEnoughPoints) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('curves.touchHint')}
        </Text>
      )}
    </View>
  );
}

export function CurvesTab({ batch }: { batch: BatchSummary }) {
  const formatter = useFormatter();
  const query = useCurveReadings(batch.id);
  const readings = query.data;
  const curves = useMemo(
    () => readings && createCurves(batch, readings, formatter),
    [batch, readings, formatter],
  );

  if (!curves || query.isError) return <QueryStatus query={query} />;
  return (
    <PaidGate preview={<CurvesPreview curves={curves} />}>
      <CurveCards batch={batch} curves={curves} />
    </PaidGate>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.lg } });
