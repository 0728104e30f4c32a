import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

const CARD_OPACITIES = [1, 0.7, 0.4];

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.track };
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.cards}>
      {CARD_OPACITIES.map((opacity) => (
        <View
          key={opacity}
          style={[
            styles.card,
            { opacity, backgroundColor: colors.surface, borderColor: colors.divider },
          ]}
        >
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
  },
  tile: { width: 54, height: 54, borderRadius: radii.button },
  lines: { flex: 1, gap: 10 },
  line: { width: '45%', height: 10, borderRadius: radii.pill },
  titleLine: { width: '70%', height: 14 },
});
