import { router } from 'expo-router';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCalendarDays } from '@/lib/dates';
import { joinParts } from '@/lib/recordText';
import { getTaskName } from '@/lib/reminderText';
import { formatTaskStatus, formatTaskTime, getTaskKey, type TodayTask } from '@/lib/todayTasks';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

import { useTaskActions } from './useTaskActions';
import { getBatchPath } from '../common/navigation';

interface TaskRowProps {
  task: TodayTask;
  isExpanded: boolean;
  /** Receives the key of the task to expand, or null to collapse. */
  onExpand: (taskKey: string | null) => void;
}

export const TaskRow = memo(function TaskRow({ task, isExpanded, onExpand }: TaskRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { toggleDone, skipTask } = useTaskActions(task);
  const { rule, batch, occurrenceAt } = task;
  const names = { task: getTaskName(rule), name: batch.name };
  const isDone = task.completionId !== null;
  const isLate = countCalendarDays(occurrenceAt, now) > 0;
  const time = !isDone && formatTaskTime(occurrenceAt, formatter, now);
  const status = formatTaskStatus(task, formatter, now);

  return (
    <>
      <View style={styles.row}>
        <PressableSurface
          aria-label={joinParts([batch.name, time, status], ', ')}
          aria-expanded={isExpanded}
          accessibilityActions={isDone ? [] : [{ name: 'skip', label: t('today.skip') }]}
          onAccessibilityAction={skipTask}
          onPress={() => onExpand(isExpanded ? null : getTaskKey(task))}
          style={styles.content}
        >
          <IllustrationTile
            isHiddenWhenNarrow
            subject={batch.kind}
            variant={batch.stage}
            size={44}
          />
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <Text
                variant="detailStrong"
                color={isDone ? 'textSecondary' : 'text'}
                style={styles.name}
              >
                {batch.name}
              </Text>
              {time && (
                <Text
                  variant={isLate ? 'captionStrong' : 'caption'}
                  color={isLate ? 'accent' : 'textSecondary'}
                >
                  {time}
                </Text>
              )}
            </View>
            <Text variant="detail" color="textSecondary">
              {status}
            </Text>
          </View>
        </PressableSurface>
        <Checkbox label={t('batches.doneFor', names)} isChecked={isDone} onChange={toggleDone} />
      </View>
      {isExpanded && (
        <View style={styles.actions}>
          {!isDone && (
            <Button
              variant="secondary"
              size="compact"
              icon={SkipForward}
              label={t('today.skip')}
              accessibilityLabel={t('today.skipFor', names)}
              onPress={skipTask}
              style={styles.action}
            />
          )}
          <Button
            variant="secondary"
            size="compact"
            label={t('today.openBatch')}
            onPress={() => router.navigate(getBatchPath(rule.batchId))}
            style={styles.action}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1 },
});
