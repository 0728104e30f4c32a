import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type Stage, STAGES } from '@/lib/model';
import { radii, spacing } from '@/theme';
import { Text } from '@/ui/Text';

const MAX_LABEL_SCALE = 1.2;

export function StageSteps({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('batches.detail.stageProgress', { stage: t(`common.stages.${stage}`) })}
      style={styles.steps}
    >
      {STAGES.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= STAGES.indexOf(stage) ? colors.ink : colors.inkTrack },
            ]}
          />
          <Text
            variant={step === stage ? 'captionStrong' : 'caption'}
            color={step === stage ? 'onPrimary' : 'onPrimarySecondary'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {t(`common.stages.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flexGrow: 1, gap: spacing.xs },
  bar: { height: 6, borderRadius: radii.pill },
});
