import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, spacing } from '@/theme';

import { PINNED_TEXT_SCALES, TextScaleLimit } from './TextScaleLimit';

export function Footer({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outline,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <TextScaleLimit maxScale={PINNED_TEXT_SCALES.control}>{children}</TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    borderTopWidth: OUTLINE_WIDTH,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
