import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { createBatchRecord } from '@/lib/record/batchRecord';
import type { RecordSource } from '@/lib/record/recordModel';
import { useFormatter } from '@/state/settings';
import { useServices } from '@/state/useApp';
import { getBoxShadow, OUTLINE_WIDTH, palettes, spacing } from '@/theme';
import { Text } from '@/ui/Text';

import { PaperCover } from './PaperCover';
import { PaperSection } from './PaperSection';
import { PAPER_COLOR, PAPER_PADDING } from './paperStyle';
import type { ChartViews } from './useRecordExport';

/** Charts must stay mounted for capture, so the preview shortens its lists and does not virtualize. */
const PREVIEW_ITEM_LIMIT = 12;
const paperColors = { ...palettes.light, surface: PAPER_COLOR };

interface RecordPaperProps {
  source: RecordSource;
  chartViews: ChartViews;
}

/** The record on white paper, in both themes. */
export const RecordPaper = memo(function RecordPaper({ source, chartViews }: RecordPaperProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatter = useFormatter();
  const { clock } = useServices();
  const paperTheme = useMemo(() => ({ ...theme, colors: paperColors, isDark: false }), [theme]);
  const { cover, sections, exportedOn } = useMemo(
    () => createBatchRecord(source, formatter, clock.now(), PREVIEW_ITEM_LIMIT),
    [source, formatter, clock],
  );

  return (
    <ThemeContext value={paperTheme}>
      <View
        testID="record-paper"
        style={[styles.paper, { boxShadow: getBoxShadow(theme.colors, 'card') }]}
      >
        <View style={styles.masthead}>
          <Text variant="captionStrong">{t('common.appName')}</Text>
          <Text variant="caption" color="textSecondary">
            {exportedOn}
          </Text>
        </View>
        <PaperCover cover={cover} batch={source.batch} />
        {sections.map((section) => (
          <PaperSection key={section.title} section={section} chartViews={chartViews} />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.disclaimer}>
          {t('pdf.disclaimer')}
        </Text>
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  paper: {
    gap: spacing.gutter,
    padding: PAPER_PADDING,
    backgroundColor: PAPER_COLOR,
    borderColor: paperColors.outline,
    borderRadius: spacing.xs,
    borderWidth: OUTLINE_WIDTH,
  },
  masthead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomColor: paperColors.ink,
    borderBottomWidth: OUTLINE_WIDTH,
  },
  disclaimer: { paddingTop: spacing.sm, borderTopColor: paperColors.divider, borderTopWidth: 1 },
});
