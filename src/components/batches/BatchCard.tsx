import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Scale from 'lucide-react-native/icons/scale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { BatchSummary } from '@/lib/batchSummary';
import { joinParts } from '@/lib/recordText';
import { formatDueText, getTaskName, isDue } from '@/lib/reminderText';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { PressableSurface } from '@/ui/PressableSurface';
import { ProgressBar } from '@/ui/ProgressBar';
import { RatingStars } from '@/ui/RatingStars';
import { Text } from '@/ui/Text';

import { formatRowStatus, getRowProgress } from './batchText';
import { ProgressFigure } from './ProgressFigure';
import { getBatchPath } from '../common/navigation';

const CARD_PADDING = 14;

export const BatchCard = memo(function BatchCard({ batch }: { batch: BatchSummary }) {
  const { t } = useTranslation();
  const { targetSize } = useTheme();
  const formatter = useFormatter();
  const now = useNow();
  const { id, name, kind, stage, nextRule, rating } = batch;
  const isActive = stage !== 'finished';
  const progress = getRowProgress(batch, formatter, now);
  const status = formatRowStatus(batch, formatter, now);
  const isRuleDue = nextRule !== null && isDue(nextRule.nextAt, now);
  const reminderText =
    nextRule && joinParts([getTaskName(nextRule), formatDueText(nextRule.nextAt, formatter, now)]);
  const figureText = progress.figure + progress.targetSuffix;
  const figure = <ProgressFigure progress={progress} variant="figure" />;
  const bar = isActive ? progress.bar : null;

  return (
    <Card padded={false}>
      <PressableSurface
        aria-label={joinParts(
          [name, t(`common.kinds.${kind}`), status, figureText, reminderText],
          ', ',
        )}
        onPress={() => router.navigate(getBatchPath(id))}
        style={styles.content}
      >
        <View style={styles.header}>
          <IllustrationTile isHiddenWhenNarrow subject={kind} variant={stage} />
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <Text variant="heading" style={styles.name}>
                {name}
              </Text>
              {!bar && figure}
            </View>
            <Text variant="detail" color="textSecondary">
              {status}
            </Text>
            {!isActive && rating !== null && (
              <RatingStars value={rating} label={t('journal.tasting.ratingValue', { rating })} />
            )}
          </View>
        </View>
        {bar && (
          <View style={styles.progressLine}>
            {figure}
            {/* The card's label already has the figures. */}
            <View aria-hidden style={styles.bar}>
              <ProgressBar {...bar} />
            </View>
          </View>
        )}
        {isActive && (
          <View
            style={[
              styles.reminder,
              { minHeight: targetSize, paddingRight: targetSize + spacing.sm },
            ]}
          >
            <Icon
              icon={nextRule ? Bell : BellOff}
              size={16}
              color={isRuleDue ? 'text' : 'textSecondary'}
            />
            <Text
              variant={isRuleDue ? 'detailStrong' : 'detail'}
              color={isRuleDue ? 'text' : 'textSecondary'}
              style={styles.texts}
            >
              {reminderText ?? t('batches.noReminder')}
            </Text>
          </View>
        )}
      </PressableSurface>
      {isActive && (
        <View style={styles.shortcut}>
          <IconButton
            icon={Scale}
            variant="muted"
            label={t('readings.addFor', { name })}
            onPress={() => router.navigate(getBatchPath(id, 'reading'))}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: CARD_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  progressLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  bar: { flexGrow: 1, flexBasis: 96 },
  name: { flexShrink: 1 },
  reminder: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.xs },
  shortcut: { position: 'absolute', right: CARD_PADDING, bottom: CARD_PADDING },
});
