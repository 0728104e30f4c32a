import { router } from 'expo-router';

import { useHaptics } from '@/hooks/useHaptics';
import { t } from '@/i18n';
import type { ReminderRule } from '@/lib/model';
import type { AppContext } from '@/state/appContext';
import {
  completeReminders,
  type RuleOccurrence,
  undoRuleChanges,
} from '@/state/reminders/completionWrites';
import { getFormatter } from '@/state/settings';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { getBatchPath } from '../common/navigation';
import { useAction } from '../common/useAction';

function formatCompletedText(app: AppContext, advancedRule: ReminderRule): string {
  if (!advancedRule.active) return t('reminders.completed');
  const next = getFormatter(app).formatDayAndTime(advancedRule.nextAt, app.services.clock.now());
  return t('reminders.completedWithNext', { next });
}

/** Done, with its haptic and its Undo toast. A weigh task goes on to Add Reading. */
export function useCompleteOccurrence(): (occurrence: RuleOccurrence) => Promise<void> {
  const app = useApp();
  const runAction = useAction();
  const { playSuccess } = useHaptics();
  return (occurrence) =>
    runAction(async () => {
      const [change] = await completeReminders(app, [occurrence]);
      if (!change) {
        showToast(app, { message: t('reminders.stale') });
        return;
      }
      const { task, batchId } = change.advancedRule;
      playSuccess();
      showToast(app, {
        message: formatCompletedText(app, change.advancedRule),
        undo: () => undoRuleChanges(app, [change]),
      });
      if (task === 'weigh') router.navigate(getBatchPath(batchId, 'reading'));
    });
}

export function useCompleteReminder(): (rule: ReminderRule) => void {
  const completeOccurrence = useCompleteOccurrence();
  return (rule) => void completeOccurrence({ ruleId: rule.id, occurrenceAt: rule.nextAt });
}
