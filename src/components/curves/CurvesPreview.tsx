import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type Curve, hasEnoughPoints } from '@/lib/curves';
import { MS_PER_DAY } from '@/lib/dates';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { CurveChart } from './CurveChart';
import { CurvesUpgradeCard } from './CurvesUpgradeCard';
import { useChartWidth } from './useChartWidth';

const BLUR_INTENSITY = 28;
/** Keeps Upgrade near the top of the tab, and leaves most of the curve in view. */
const UPGRADE_CARD_OVERLAP = 84;
/** The shape behind the blur until the batch has a curve of its own. Its figures are illegible. */
const ILLUSTRATION = {
  points: [0, 11, 18, 23, 26, 28].map((y, index) => ({ x: index * MS_PER_DAY, y })),
  baselineTime: null,
  target: 30,
};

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

/** The free plan's view: the loss curve, blurred, under the offer. */
export function CurvesPreview({ curves }: { curves: Curve[] }) {
  const lossCurve = curves.find(({ kind }) => kind === 'loss');
  return (
    <View>
      {lossCurve && (
        <BlurredChart
          curve={hasEnoughPoints(lossCurve) ? lossCurve : { ...lossCurve, ...ILLUSTRATION }}
        />
      )}
      <CurvesUpgradeCard />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: -UPGRADE_CARD_OVERLAP },
  // A native blur ignores borderRadius unless a parent clips it.
  clip: { overflow: 'hidden', borderRadius: radii.card - OUTLINE_WIDTH },
  content: { padding: spacing.lg },
});
