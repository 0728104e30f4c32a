import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { FREE_ACTIVE_BATCH_LIMIT, type PaidFeature } from '@/lib/plan';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const ROWS = ['batches', 'basics', 'lock', 'curves', 'recipes', 'pdf', 'widgets'] as const;
type Row = (typeof ROWS)[number];

const FREE_ROWS: Row[] = ['basics', 'lock'];

/** The value columns stay narrow at large text sizes, so that the feature names have room. */
const MAX_CELL_FONT_SCALE = 1.1;
const FREE_COLUMN_WIDTH = 42;
const PRO_COLUMN_WIDTH = 72;

/** Fits the longest word at a text scale of 1. With less room, the name takes its own line. */
const MIN_FEATURE_WIDTH = 76;

function useColumnStyles() {
  const { textScale } = useTheme();
  const minFeatureWidth = MIN_FEATURE_WIDTH * useTextScale();
  return {
    featureColumn: [styles.feature, { flexBasis: minFeatureWidth }],
    freeColumn: [styles.cell, { width: FREE_COLUMN_WIDTH * textScale }],
    proColumn: [styles.cell, { width: PRO_COLUMN_WIDTH * textScale }],
  };
}

function ComparisonRow({ row, isHighlighted }: { row: Row; isHighlighted: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { featureColumn, freeColumn, proColumn } = useColumnStyles();
  const feature = t(`paywall.comparison.features.${row}`);
  const isFree = FREE_ROWS.includes(row);
  const isLimit = row === 'batches';
  const freeAvailability = t(`paywall.comparison.${isFree ? 'included' : 'excluded'}`);
  const free = isLimit ? String(FREE_ACTIVE_BATCH_LIMIT) : freeAvailability;
  const pro = t(`paywall.comparison.${isLimit ? 'unlimited' : 'included'}`);

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('paywall.comparison.rowLabel', { feature, free, pro })}
      style={[styles.row, isHighlighted && { backgroundColor: colors.paidSurface }]}
    >
      <Text variant={isHighlighted ? 'detailStrong' : 'detail'} style={featureColumn}>
        {feature}
      </Text>
      <View style={styles.values}>
        <View style={freeColumn}>
          {isLimit ? (
            <Text
              variant="detail"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {free}
            </Text>
          ) : (
            <Icon icon={isFree ? Check : Minus} color="textSecondary" size={isFree ? 18 : 12} />
          )}
        </View>
        <View style={proColumn}>
          {isLimit ? (
            <Text variant="captionStrong" color="paid" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {pro}
            </Text>
          ) : (
            <Icon icon={Check} color="paid" size={18} />
          )}
        </View>
      </View>
    </View>
  );
}

export function PlanComparison({ feature }: { feature: PaidFeature | undefined }) {
  const { t } = useTranslation();
  const { freeColumn, proColumn } = useColumnStyles();
  return (
    <Card style={styles.card}>
      {/* Each row's label names both plans, so a screen reader skips the column titles. */}
      <View aria-hidden style={styles.row}>
        <View style={freeColumn}>
          <Text variant="label" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {t('paywall.comparison.free')}
          </Text>
        </View>
        <View style={proColumn}>
          <Text variant="label" color="paid" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {t('common.pro')}
          </Text>
        </View>
      </View>
      <View role="list">
        {ROWS.map((row) => (
          <ComparisonRow key={row} row={row} isHighlighted={row === feature} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: 10,
    paddingLeft: spacing.sm,
    paddingVertical: 3,
  },
  values: { flexDirection: 'row', alignItems: 'center' },
  feature: { flexGrow: 1, flexShrink: 1 },
  cell: { alignItems: 'center' },
});
