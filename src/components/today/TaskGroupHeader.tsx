import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { getGroupTitle, type TaskGroup } from '@/lib/todayTasks';
import { undoRuleChanges } from '@/state/reminders/completionWrites';
import { showToast } from '@/state/toast';
import { completeTaskGroup } from '@/state/today/todayWrites';
import { useApp } from '@/state/useApp';
import { SectionHeader } from '@/ui/SectionHeader';

import { useAction } from '../common/useAction';

/** `loadedAt` is the time at which the group was read, which decides the tasks that it holds. */
export function TaskGroupHeader({ group, loadedAt }: { group: TaskGroup; loadedAt: Date }) {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const { playSuccess } = useHaptics();
  const { targetSize } = useTheme();
  const title = getGroupTitle(group);

  async function markAllDone() {
    const changes = await completeTaskGroup(app, group, loadedAt);
    // A second tap finds nothing pending, and must not replace the toast that holds Undo.
    if (changes.length === 0) return;
    playSuccess();
    showToast(app, {
      message: t('today.groupDone', { count: changes.length }),
      undo: () => undoRuleChanges(app, changes),
    });
  }

  const action = {
    label: t('today.markAllDone'),
    accessibilityLabel: t('today.markAllDoneFor', { group: title }),
    onPress: () => void runAction(markAllDone),
  };
  const hasAction = group.taskCount > 1 && group.doneCount < group.taskCount;
  // The minimum height keeps the rows from moving when the action disappears.
  return (
    <View style={{ minHeight: targetSize, justifyContent: 'center' }}>
      <SectionHeader title={title} action={hasAction ? action : undefined} />
    </View>
  );
}
