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
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: OUTLINE_WIDTH, borderRightWidth: OUTLINE_WIDTH, overflow: 'hidden' },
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
