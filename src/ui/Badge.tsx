import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { Text } from './Text';

const TONE_COLORS = {
  accent: { fill: 'accentSurface', content: 'accent' },
  paid: { fill: 'paidSurface', content: 'paid' },
  muted: { fill: 'track', content: 'textSecondary' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, tone = 'accent' }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  // The outer row keeps the pill at its content width in a column, and centred in a row.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        <Text variant="captionStrong" color={content}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexShrink: 1,
    borderRadius: radii.field,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
