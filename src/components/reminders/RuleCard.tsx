import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { countCalendarDays } from '@/lib/dates';
import { joinParts } from '@/lib/recordText';
import type { RuleWithHistory } from '@/lib/reminderSchedule';
import {
  formatDueText,
  formatLastDoneText,
  formatRepeatText,
  getTaskName,
  isDue,
} from '@/lib/reminderText';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { radii, spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

import { TASK_ICONS } from './taskIcons';
import { useCompleteReminder } from './useCompleteReminder';
import { getBatchPath } from '../common/navigation';

const ICON_TILE_SIZE = 44;

function RuleAction({ rule }: { rule: RuleWithHistory }) {
  const { t } = useTranslation();
  const now = useNow();
  const completeReminder = useCompleteReminder();
  if (!rule.active) {
    return <Badge tone="muted" label={t(rule.isPaused ? 'reminders.paused' : 'reminders.ended')} />;
  }
  // Without this state, a second tap would also complete the following occurrence.
  const isDoneToday =
    rule.lastCompletedAt !== null &&
    countCalendarDays(rule.lastCompletedAt, now) === 0 &&
    countCalendarDays(now, rule.nextAt) > 0;
  if (isDoneToday) return <Badge label={t('reminders.doneToday')} />;
  return (
    <Button
      size="compact"
      variant={isDue(rule.nextAt, now) ? 'primary' : 'secondary'}
      icon={Check}
      label={t('reminders.done')}
      accessibilityLabel={t('reminders.doneFor', { task: getTaskName(rule) })}
      onPress={() => completeReminder(rule)}
    />
  );
}

export function RuleCard({ rule }: { rule: RuleWithHistory }) {
  const { t } = useTranslation();
  const { colors, targetSize } = useTheme();
  const formatter = useFormatter();
  const now = useNow();
  const { id, batchId, active, lastCompletedAt } = rule;
  const name = getTaskName(rule);
  const repeatText = joinParts([
    formatRepeatText(rule, formatter, now),
    active && rule.copyToCalendar && t('reminders.inCalendar'),
  ]);

  return (
    <Card padded={false}>
      <PressableSurface
        aria-label={joinParts([name, repeatText, t('common.edit')], ', ')}
        onPress={() => router.navigate(getBatchPath(batchId, 'reminder', { ruleId: id }))}
        style={styles.row}
      >
        <View
          style={[styles.tile, { backgroundColor: colors[active ? 'accentSurface' : 'track'] }]}
        >
          <Icon icon={TASK_ICONS[rule.task]} color={active ? 'accent' : 'textSecondary'} />
        </View>
        <View style={styles.title}>
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="textSecondary">
            {repeatText}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </PressableSurface>
      <Divider isInset />
      <View style={[styles.row, styles.statusRow]}>
        <View accessible style={[styles.status, active && { minHeight: targetSize }]}>
          {active && (
            <Text variant="detailStrong">{formatDueText(rule.nextAt, formatter, now)}</Text>
          )}
          <Text variant="detail" color="textSecondary">
            {formatLastDoneText(lastCompletedAt, formatter, now)}
          </Text>
        </View>
        <RuleAction rule={rule} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    minWidth: ICON_TILE_SIZE,
    minHeight: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  title: { flex: 1 },
  statusRow: { flexWrap: 'wrap' },
  status: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
