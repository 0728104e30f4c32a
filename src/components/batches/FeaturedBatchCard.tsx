import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchSummary } from '@/lib/batchSummary';
import type { ReminderRule } from '@/lib/model';
import { joinParts } from '@/lib/recordText';
import { formatDueText, getTaskName } from '@/lib/reminderText';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { useServices } from '@/state/useApp';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { PressableSurface } from '@/ui/PressableSurface';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { formatRowStatus, getRowProgress, KIND_TONES } from './batchText';
import { ProgressFigure } from './ProgressFigure';
import { getBatchPath } from '../common/navigation';
import { useCompleteReminder } from '../reminders/useCompleteReminder';

const DOUBLE_TAP_MS = 400;

/** The batch with the most overdue task, `rule`. */
export function FeaturedBatchCard({ batch, rule }: { batch: BatchSummary; rule: ReminderRule }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const completeReminder = useCompleteReminder();
  const { id, name, kind, stage } = batch;
  const progress = getRowProgress(batch, formatter, now);
  const status = formatRowStatus(batch, formatter, now);
  const figureText = progress.figure + progress.targetSuffix;
  const task = getTaskName(rule);
  const { clock } = useServices();
  const lastDoneMs = useRef(-Infinity);

  // After Done the next batch takes this card, and a double tap would complete its task too.
  function handleDone() {
    if (clock.getMonotonicMs() - lastDoneMs.current < DOUBLE_TAP_MS) return;
    lastDoneMs.current = clock.getMonotonicMs();
    completeReminder(rule);
  }

  return (
    <Card tone={KIND_TONES[kind]} style={styles.stack}>
      <PressableSurface
        aria-label={joinParts([name, t(`common.kinds.${kind}`), status, figureText], ', ')}
        onPress={() => router.navigate(getBatchPath(id))}
        style={styles.stack}
      >
        <View style={styles.header}>
          <IllustrationTile subject={kind} variant={stage} shape="outlined" isHiddenWhenNarrow />
          <View style={styles.texts}>
            <Text variant="heading" color="onPrimary">
              {name}
            </Text>
            <Text variant="detail" color="onPrimarySecondary">
              {status}
            </Text>
          </View>
        </View>
        <ProgressFigure progress={progress} variant="figureLarge" isOnFeaturedCard />
        {progress.bar && (
          <View aria-hidden>
            <ProgressBar {...progress.bar} tone="ink" />
          </View>
        )}
      </PressableSurface>
      <View style={styles.taskLine}>
        <View style={styles.taskTexts}>
          <Text variant="detailStrong" color="onPrimary">
            {task}
          </Text>
          <Text variant="detail" color="onPrimarySecondary">
            {formatDueText(rule.nextAt, formatter, now)}
          </Text>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon={Scale}
            variant="plain"
            color="onPrimary"
            label={t('readings.addFor', { name })}
            onPress={() => router.navigate(getBatchPath(id, 'reading'))}
          />
          <Button
            variant="ink"
            size="compact"
            icon={Check}
            label={t('reminders.done')}
            accessibilityLabel={t('batches.doneFor', { task, name })}
            onPress={handleDone}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  taskLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  taskTexts: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
