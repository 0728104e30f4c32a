import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import { spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 140;

/** Puts its children side by side, and stacks them when each would be too narrow for its text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_COLUMN_WIDTH * useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
