import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';

interface ProgressBarProps {
  /** Clamped to 0-1. */
  fraction: number;
  label: string;
  tone?: 'accent' | 'ink';
}

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Number.isNaN(fraction) ? 0 : Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: tone === 'ink' ? colors.inkTrack : colors.track }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
