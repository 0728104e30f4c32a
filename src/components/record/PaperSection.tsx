import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type {
  RecordEntry,
  RecordFact,
  RecordSection,
  RecordTableRow,
} from '@/lib/record/recordModel';
import { useFormatter } from '@/state/settings';
import { OUTLINE_WIDTH, spacing } from '@/theme';
import { Text } from '@/ui/Text';

import { PaperChart } from './PaperChart';
import { getChartWidth } from './paperStyle';
import type { ChartViews } from './useRecordExport';

function PaperFacts({ facts }: { facts: RecordFact[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }, index) => (
        <View key={index} accessible style={[styles.fact, { borderColor: colors.divider }]}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="detailStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

function PaperEntry({ heading, text }: RecordEntry) {
  return (
    <View>
      {heading ? <Text variant="detailStrong">{heading}</Text> : null}
      {text ? <Text variant="detail">{text}</Text> : null}
    </View>
  );
}

/** A phone is too narrow for the columns of the PDF, so each value carries its column title. */
function PaperTableRow({ row, columns }: { row: RecordTableRow; columns: string[] }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.row, { borderColor: colors.divider }]}>
      <Text variant="captionStrong">{row.date}</Text>
      <View style={styles.values}>
        {row.values.map(
          (value, index) =>
            value !== null && (
              <Text key={index} variant="caption" color="textSecondary">
                {columns[index]} <Text variant="caption">{value}</Text>
              </Text>
            ),
        )}
      </View>
      {row.note ? <Text variant="caption">{row.note}</Text> : null}
    </View>
  );
}

interface PaperSectionProps {
  section: RecordSection;
  chartViews: ChartViews;
}

function SectionItems({ section, chartViews }: PaperSectionProps) {
  const chartWidth = getChartWidth(useWindowDimensions().width);
  switch (section.type) {
    case 'facts':
      return <PaperFacts facts={section.items} />;
    case 'entries':
      return section.items.map((entry, index) => <PaperEntry key={index} {...entry} />);
    case 'charts':
      return section.items.map((chart) => (
        <PaperChart
          key={chart.curve.kind}
          chart={chart}
          width={chartWidth}
          chartViews={chartViews}
        />
      ));
    case 'table':
      return section.items.map((row, index) => (
        <PaperTableRow key={index} row={row} columns={section.columns} />
      ));
  }
}

export function PaperSection({ section, chartViews }: PaperSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {section.title}
      </Text>
      <SectionItems section={section} chartViews={chartViews} />
      {section.omittedCount ? (
        <Text variant="detailStrong" color="textSecondary" align="center">
          {t('pdf.omitted', { countText: formatter.formatNumber(section.omittedCount, 0) })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  fact: {
    minWidth: '50%',
    maxWidth: '100%',
    borderLeftWidth: OUTLINE_WIDTH,
    paddingHorizontal: spacing.sm,
  },
  row: { borderTopWidth: 1, paddingTop: spacing.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
