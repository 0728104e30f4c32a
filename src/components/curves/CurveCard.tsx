import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ChartPoint } from '@/lib/chartGeometry';
import { type Curve, formatCurveValue, hasEnoughPoints } from '@/lib/curves';
import type { EstimateBand } from '@/lib/forecast';
import { useNow } from '@/state/minute';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { ChartHeader } from './ChartHeader';
import { TouchableChart } from './TouchableChart';

interface CurveCardProps {
  curve: Curve;
  band?: EstimateBand;
  /** Shown under the chart, and only with it. */
  children?: ReactNode;
}

/** The header shows the selected point, or the latest one. There a finger does not cover it. */
export function CurveCard({ curve, band, children }: CurveCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint>();
  // A write or a change of unit replaces the points, which ends the selection.
  const selectedPoint = curve.points.find((point) => point === touchedPoint);
  const point = selectedPoint ?? curve.points.at(-1);
  const value = point && formatCurveValue(curve, point.y);

  if (!point || !hasEnoughPoints(curve)) {
    return (
      <Card style={styles.card}>
        <ChartHeader title={curve.title} value={value} />
        <View style={[styles.emptyPlot, { borderColor: colors.divider }]}>
          <Text variant="detail" color="textSecondary" align="center">
            {t('curves.tooFewReadings')}
          </Text>
        </View>
      </Card>
    );
  }

  const time = curve.formatter.formatDayAndTime(new Date(point.x), now);
  return (
    <Card style={styles.card}>
      <ChartHeader
        title={curve.title}
        value={value}
        caption={selectedPoint ? time : t('curves.latestReading', { time })}
      />
      <TouchableChart
        curve={curve}
        band={band}
        selectedPoint={selectedPoint}
        onSelectPoint={setTouchedPoint}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  emptyPlot: {
    marginTop: spacing.xs,
    borderRadius: radii.field,
    borderStyle: 'dashed',
    borderWidth: OUTLINE_WIDTH,
    padding: spacing.lg,
  },
});
