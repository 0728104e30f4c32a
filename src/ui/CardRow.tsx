import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, radii, shadowOffsets } from '@/theme';

import { Divider } from './Divider';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * The part of the card's shadow beside one slice. It must not reach another slice, because
 * recycled rows are drawn in any order. The spread moves the top and bottom edges separately.
 */
function getShadowGeometry(isFirst: boolean, isLast: boolean): string {
  const offset = shadowOffsets.card;
  const topShift = isFirst ? offset : 0;
  const bottomShift = isLast ? offset : 0;
  const spread = (bottomShift - topShift) / 2;
  return `${offset - spread}px ${(topShift + bottomShift) / 2}px 0px ${spread}px`;
}

/** One unpadded slice of a card, so that the rows of a virtualized list read as a single card. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          boxShadow: `${getShadowGeometry(isFirst, isLast)} ${colors.cardShadow}`,
        },
      ]}
    >
      {children}
      {/* Out of the flow: FlashList ignores a height change of 1 pt, which would leave a seam. */}
      {!isFirst && (
        <View style={styles.divider}>
          <Divider isInset />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: OUTLINE_WIDTH, borderRightWidth: OUTLINE_WIDTH, overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
