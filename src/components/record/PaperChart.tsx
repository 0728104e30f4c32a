import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeCurve } from '@/lib/curves';
import type { RecordChart } from '@/lib/record/recordModel';
import { spacing } from '@/theme';
import { Text } from '@/ui/Text';

import { PAPER_COLOR } from './paperStyle';
import type { ChartViews } from './useRecordExport';
import { CurveChart } from '../curves/CurveChart';

interface PaperChartProps {
  chart: RecordChart;
  width: number;
  chartViews: ChartViews;
}

/** Registers its plot in `chartViews`, from which the export captures it. */
export function PaperChart({ chart: { curve, range }, width, chartViews }: PaperChartProps) {
  const registerView = useCallback(
    (view: View | null) => {
      if (view) chartViews.set(curve.kind, view);
      else chartViews.delete(curve.kind);
    },
    [chartViews, curve.kind],
  );
  return (
    <View accessible role="img" aria-label={describeCurve(curve)} style={styles.chart}>
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong">{curve.title}</Text> {range}
      </Text>
      <View ref={registerView} collapsable={false} style={{ width, backgroundColor: PAPER_COLOR }}>
        <CurveChart curve={curve} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { paddingBottom: spacing.sm } });
