import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { PINNED_TEXT_SCALES, TextScaleLimit } from './TextScaleLimit';

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, trailing }: ScreenHeaderProps) {
  return (
    <TextScaleLimit maxScale={PINNED_TEXT_SCALES.header}>
      <View style={styles.header}>
        <View style={styles.texts}>
          {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
          <Text role="heading" variant="display">
            {title}
          </Text>
        </View>
        {trailing}
      </View>
    </TextScaleLimit>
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
