import { useTranslation } from 'react-i18next';

import { useHaptics } from '@/hooks/useHaptics';
import type { TodayTask } from '@/lib/todayTasks';
import { skipReminder, undoCompletion, undoRuleChanges } from '@/state/reminders/completionWrites';
import { getFormatter } from '@/state/settings';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { useAction } from '../common/useAction';
import { useCompleteReminder } from '../reminders/useCompleteReminder';

export function useTaskActions({ rule, occurrenceAt, completionId }: TodayTask) {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const completeReminder = useCompleteReminder();
  const { playSelection } = useHaptics();

  function toggleDone() {
    if (completionId === null) {
      completeReminder(rule);
      return;
    }
    void runAction(async () => {
      await undoCompletion(app, completionId);
      showToast(app, { message: t('common.undone') });
    });
  }

  function skipTask() {
    void runAction(async () => {
      const [change] = await skipReminder(app, { ruleId: rule.id, occurrenceAt });
      if (!change) return;
      const { active, nextAt } = change.advancedRule;
      const when = getFormatter(app).formatDayAndTime(nextAt, app.services.clock.now());
      playSelection();
      showToast(app, {
        message: active ? t('today.skipped', { when }) : t('today.skippedLast'),
        undo: () => undoRuleChanges(app, [change]),
      });
    });
  }

  return { toggleDone, skipTask };
}
