import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnscaledWidth } from '@/hooks/useTextScale';
import type { BatchSummary } from '@/lib/batchSummary';
import { countAgeDays } from '@/lib/stages';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Text } from '@/ui/Text';

import { StageSteps } from './StageSteps';
import { formatBaselineLine, listSummaryFacts } from './summaryText';
import { getLossProgress, KIND_TONES } from '../batches/batchText';
import { ProgressFigure } from '../batches/ProgressFigure';
import { useOpenWithinBatchLimit } from '../batches/useOpenWithinBatchLimit';
import { getBatchPath } from '../common/navigation';

/** The window width, at a text scale of 1, that fits the figure and the illustration. */
const MIN_ILLUSTRATED_WIDTH = 370;
/** The same for the largest figure and its target on one line. */
const MIN_HERO_FIGURE_WIDTH = 300;

export function BatchSummaryCard({ batch }: { batch: BatchSummary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const openWithinBatchLimit = useOpenWithinBatchLimit();
  const unscaledWidth = useUnscaledWidth();
  const hasIllustration = unscaledWidth >= MIN_ILLUSTRATED_WIDTH;
  const stagePath = getBatchPath(batch.id, 'stage');

  return (
    <View style={styles.stack}>
      <Card tone={KIND_TONES[batch.kind]} style={styles.stack}>
        <StageSteps stage={batch.stage} />
        <View style={styles.figureLine}>
          <View style={styles.figureTexts}>
            <Text variant="label" color="onPrimarySecondary">
              {t('batches.detail.lossLabel', { dayCount: countAgeDays(batch, now) })}
            </Text>
            <ProgressFigure
              isOnFeaturedCard
              variant={unscaledWidth >= MIN_HERO_FIGURE_WIDTH ? 'figureHero' : 'figureLarge'}
              progress={getLossProgress(batch, formatter)}
            />
            <Text variant="detail" color="onPrimarySecondary">
              {formatBaselineLine(batch, formatter, now)}
            </Text>
          </View>
          {hasIllustration && (
            <IllustrationTile subject={batch.kind} variant={batch.stage} shape="circle" size={80} />
          )}
        </View>
        <View style={styles.facts}>
          {listSummaryFacts(batch, formatter, now).map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <Text variant="label" color="onPrimarySecondary">
                {label}
              </Text>
              <Text variant="figureSmall" color="onPrimary">
                {value}
              </Text>
            </View>
          ))}
        </View>
        {batch.stage === 'finished' ? (
          <Button
            variant="paper"
            size="compact"
            icon={RotateCcw}
            label={t('batches.stage.reopen')}
            onPress={() => openWithinBatchLimit(stagePath)}
          />
        ) : (
          <Button
            variant="paper"
            size="compact"
            trailingIcon={ArrowRight}
            label={t('batches.stage.next')}
            onPress={() => router.navigate(stagePath)}
          />
        )}
      </Card>
      <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {t('common.craftCaption')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  figureLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figureTexts: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  fact: { flexShrink: 1 },
  caption: { paddingTop: spacing.xs },
});
