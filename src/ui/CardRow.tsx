import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getBoxShadow, OUTLINE_WIDTH, radii } from '@/theme';

import { Divider } from './Divider';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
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
          boxShadow: getBoxShadow(colors, 'card'),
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
