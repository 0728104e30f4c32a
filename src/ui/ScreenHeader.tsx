import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
});
