import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TaskCounts } from '@/lib/todayTasks';
import { radii, spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Illustration } from '@/ui/illustrations/Illustration';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

const ILLUSTRATION_SIZE = 60;

type TodaySummaryCardProps = TaskCounts & { hasReminders: boolean };

export function TodaySummaryCard({ taskCount, doneCount, hasReminders }: TodaySummaryCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pendingCount = taskCount - doneCount;

  function getTexts() {
    if (taskCount === 0) {
      const state = hasReminders ? 'nothingDue' : 'noReminders';
      return { title: t(`today.${state}Title`), message: t(`today.${state}Message`) };
    }
    return {
      title:
        pendingCount > 0
          ? t('today.pendingTitle', { count: pendingCount })
          : t('today.allDoneTitle'),
      message: t('today.progress', { doneCount, taskCount }),
    };
  }
  const { title, message } = getTexts();

  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="title" color="onPrimary">
            {title}
          </Text>
          <Text variant="detail" color="onPrimarySecondary">
            {message}
          </Text>
        </View>
        {taskCount > 0 && pendingCount === 0 ? (
          <View style={[styles.doneMark, { backgroundColor: colors.ink }]}>
            <Icon icon={Check} color="primary" size={32} />
          </View>
        ) : (
          <Illustration
            subject="cheese"
            variant={taskCount > 0 ? 'ready' : 'aging'}
            size={ILLUSTRATION_SIZE}
          />
        )}
      </View>
      {taskCount > 0 && (
        <ProgressBar tone="ink" fraction={doneCount / taskCount} label={t('today.progressLabel')} />
      )}
      <View style={styles.actions}>
        <Button
          variant="ink"
          size="compact"
          icon={Scale}
          label={t('today.weighIn.title')}
          onPress={() => router.navigate('/weigh-in')}
          style={styles.action}
        />
        <Button
          variant="paper"
          size="compact"
          icon={Thermometer}
          label={t('today.climate.title')}
          onPress={() => router.navigate('/climate')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  doneMark: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, minWidth: '45%' },
});
