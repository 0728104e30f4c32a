import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { BatchDetail } from '@/lib/batchSummary';
import { SUGGESTED_TASKS } from '@/lib/reminderInput';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { TASK_ICONS } from './taskIcons';
import { getBatchPath } from '../common/navigation';

export function NoRemindersCard({ batch }: { batch: BatchDetail }) {
  const { t } = useTranslation();
  if (batch.stage === 'finished') {
    return (
      <EmptyState
        title={t('reminders.tab.finishedTitle')}
        message={t('reminders.tab.finishedMessage')}
      />
    );
  }
  return (
    <EmptyState title={t('reminders.tab.emptyTitle')} message={t('reminders.tab.emptyMessage')}>
      {SUGGESTED_TASKS[batch.kind].map((task) => {
        const name = t(`reminders.tasks.${task}`);
        return (
          <Button
            key={task}
            variant="secondary"
            size="compact"
            icon={TASK_ICONS[task]}
            label={name}
            accessibilityLabel={t('reminders.tab.addSuggestion', { task: name })}
            onPress={() => router.navigate(getBatchPath(batch.id, 'reminder', { task }))}
          />
        );
      })}
    </EmptyState>
  );
}
