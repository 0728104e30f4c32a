import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createComparisonLayout, type LossSeries } from '@/lib/comparison';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { ChartFrame } from './ChartFrame';
import { ChartHeader } from './ChartHeader';
import { SERIES_STYLES, SeriesLine, SeriesPath, type SeriesStyle } from './SeriesLine';
import { useChartWidth } from './useChartWidth';

const SWATCH = { width: 48, height: 16 };
const SWATCH_LINE = [2, SWATCH.width - 7].map((x) => ({ x, y: SWATCH.height / 2 }));

function LegendRow({ series, seriesStyle }: { series: LossSeries; seriesStyle: SeriesStyle }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastPoint = series.points.at(-1);
  return (
    <View accessible style={styles.legendRow}>
      <Svg {...SWATCH}>
        <SeriesPath
          linePoints={SWATCH_LINE}
          markerPoints={SWATCH_LINE.slice(-1)}
          seriesStyle={seriesStyle}
        />
      </Svg>
      <View style={styles.legendTexts}>
        <Text variant="captionStrong" style={styles.legendName}>
          {series.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {lastPoint
            ? t('curves.compare.legendValue', {
                loss: formatter.formatLoss(lastPoint.y),
                day: Math.floor(lastPoint.x),
              })
            : t('curves.tooFewReadings')}
        </Text>
      </View>
    </View>
  );
}

interface ComparisonCardProps {
  /** In the order of SERIES_STYLES, with null for a style that is not in use. */
  seriesList: (LossSeries | null)[];
  target: number | null;
}

export function ComparisonCard({ seriesList, target }: ComparisonCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const width = useChartWidth();
  const layout = useMemo(() => {
    const usedSeries = seriesList.filter((series) => series !== null);
    return createComparisonLayout(usedSeries, { target, formatter, width });
  }, [seriesList, target, formatter, width]);
  const entries = SERIES_STYLES.flatMap((seriesStyle, index) => {
    const series = seriesList[index];
    return series ? [{ series, seriesStyle }] : [];
  });

  return (
    <Card style={styles.card}>
      <ChartHeader title={t('curves.titles.loss')} caption={t('curves.compare.axisCaption')} />
      <View accessible role="img" aria-label={t('curves.compare.chartLabel')}>
        <ChartFrame layout={layout}>
          {/* Reversed, so that the batch that was opened is drawn on top. */}
          {[...entries].reverse().map(({ series, seriesStyle }) => (
            <SeriesLine
              key={series.batchId}
              points={series.points}
              projection={layout.projection}
              seriesStyle={seriesStyle}
            />
          ))}
        </ChartFrame>
      </View>
      {entries.map((entry) => (
        <LegendRow key={entry.series.batchId} {...entry} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legendName: { flexShrink: 1 },
});
