import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { BatchSummary } from '@/lib/batchSummary';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

interface WeighInProgressProps {
  batch: BatchSummary;
  fraction: number;
  onFinishEarly: (() => void) | undefined;
  /** True while the field holds a weight, which finishing would discard. */
  isFinishDisabled: boolean;
}

export function WeighInProgress(props: WeighInProgressProps) {
  const { batch, fraction, onFinishEarly, isFinishDisabled } = props;
  const { t } = useTranslation();
  const { formatPct } = useFormatter();
  const { targetSize } = useTheme();
  return (
    <View style={styles.stack}>
      <ProgressBar fraction={fraction} label={t('today.weighIn.progressLabel')} />
      <View style={styles.line}>
        <IllustrationTile subject={batch.kind} variant={batch.stage} size={targetSize} />
        <View style={styles.texts}>
          <Text variant="detailStrong">{t(`common.stages.${batch.stage}`)}</Text>
          {batch.targetLossPct !== null && (
            <Text variant="detail" color="textSecondary">
              {t('today.weighIn.target', { target: formatPct(batch.targetLossPct) })}
            </Text>
          )}
        </View>
        {onFinishEarly && (
          <Button
            variant="link"
            label={t('today.weighIn.finishEarly')}
            disabled={isFinishDisabled}
            onPress={onFinishEarly}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  texts: { flexGrow: 1, flexBasis: '35%' },
});
