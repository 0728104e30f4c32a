import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type Curve, hasEnoughPoints } from '@/lib/curves';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { CurveChart } from './CurveChart';
import { CurvesUpgradeCard } from './CurvesUpgradeCard';
import { useChartWidth } from './useChartWidth';

const BLUR_INTENSITY = 24;
/** Keeps Upgrade near the top of the tab, and leaves most of the curve in view. */
const UPGRADE_CARD_OVERLAP = 84;

function BlurredChart({ curve }: { curve: Curve }) {
  const { colors, isDark } = useTheme();
  const width = useChartWidth();
  const blurTargetRef = useRef<View>(null);
  return (
    <Card testID="curves-preview" padded={false} aria-hidden style={styles.card}>
      <View style={styles.clip}>
        <BlurTargetView ref={blurTargetRef}>
          <View style={[styles.content, { backgroundColor: colors.surface }]}>
            <Text variant="heading">{curve.title}</Text>
            <CurveChart curve={curve} width={width} />
          </View>
        </BlurTargetView>
        <BlurView
          blurTarget={blurTargetRef}
          blurMethod="dimezisBlurView"
          intensity={BLUR_INTENSITY}
          tint={isDark ? 'dark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Card>
  );
}

/** The free plan's view: the first curve that the batch has, blurred, under the offer. */
export function CurvesPreview({ curves }: { curves: Curve[] }) {
  const curve = curves.find(hasEnoughPoints);
  if (!curve) return <CurvesUpgradeCard />;
  return (
    <View>
      <BlurredChart curve={curve} />
      <View style={styles.offer}>
        <CurvesUpgradeCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: -UPGRADE_CARD_OVERLAP },
  // A native blur ignores borderRadius unless a parent clips it.
  clip: { overflow: 'hidden', borderRadius: radii.card - OUTLINE_WIDTH },
  content: { padding: spacing.lg },
  offer: { paddingHorizontal: spacing.md },
});
