import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGroupTitle } from '@/lib/todayTasks';
import type { UpcomingDay } from '@/lib/todayUpcoming';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { TASK_ICONS } from '../reminders/taskIcons';

function DayRow({ day }: { day: UpcomingDay }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const now = useNow();
  return (
    <View accessible style={styles.row}>
      <Text variant="label">{formatDay(day.date, now)}</Text>
      {day.tasks.map(({ task, customText, batchName, ruleCount }) => (
        <View key={task} style={styles.task}>
          <Icon icon={TASK_ICONS[task]} color="textSecondary" size={18} />
          <Text variant="detail" color="textSecondary" style={styles.text}>
            <Text variant="detailStrong">
              {customText ?? getGroupTitle({ task, isLater: false })}
            </Text>
            {' · '}
            {ruleCount > 1
              ? t('today.batchAndOthers', { name: batchName, count: ruleCount - 1 })
              : batchName}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const UpcomingCard = memo(function UpcomingCard({ days }: { days: UpcomingDay[] }) {
  const { t } = useTranslation();
  return (
    <Card padded={days.length === 0}>
      {days.length === 0 && (
        <Text variant="detail" color="textSecondary">
          {t('today.upcomingEmpty')}
        </Text>
      )}
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider isInset />}
          <DayRow day={day} />
        </Fragment>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  task: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
