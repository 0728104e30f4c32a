import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/useIsLayoutNarrow';
import { useTheme } from '@/hooks/useTheme';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { PressableSurface, type PressableSurfaceProps } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

const MAX_NOTE_LINE_COUNT = 3;

interface MeasureRowContentProps extends PressableSurfaceProps {
  takenAt: string;
  details: string;
  note: string;
  weightG: number | null;
  lossPct: number | null;
}

/** A reading or an adjustment in the Readings tab. */
export function MeasureRowContent({
  takenAt,
  details,
  note,
  weightG,
  lossPct,
  ...pressableProps
}: MeasureRowContentProps) {
  const { targetSize } = useTheme();
  const isNarrow = useIsLayoutNarrow();
  const { formatDayAndTime, formatWeight, formatLoss } = useFormatter();
  const now = useNow();
  return (
    <PressableSurface
      {...pressableProps}
      style={[styles.row, isNarrow && styles.stackedRow, { minHeight: targetSize + spacing.md }]}
    >
      <View style={!isNarrow && styles.texts}>
        <Text variant="detailStrong">{formatDayAndTime(takenAt, now)}</Text>
        {details ? (
          <Text variant="detail" color="textSecondary">
            {details}
          </Text>
        ) : null}
        {note ? (
          <Text variant="detail" color="textSecondary" numberOfLines={MAX_NOTE_LINE_COUNT}>
            {note}
          </Text>
        ) : null}
      </View>
      {weightG !== null && (
        <View style={isNarrow ? styles.stackedFigures : styles.figures}>
          <Text variant="figureSmall">{formatWeight(weightG)}</Text>
          {lossPct !== null && (
            <Text variant="detail" color="textSecondary">
              {formatLoss(lossPct)}
            </Text>
          )}
        </View>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  stackedFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end', alignSelf: 'flex-start', maxWidth: '50%' },
});
