import { t } from '@/i18n';
import type { Formatter } from '@/lib/formatter';
import type { RecipeInput } from '@/lib/recipeInput';
import { joinParts } from '@/lib/recordText';
import { getTaskName } from '@/lib/reminderText';

/** "Cheese · 12% target loss · 90 days of aging". */
export function formatRecipeSummary(recipe: RecipeInput, formatter: Formatter): string {
  const { kind, targetLossPct, targetAgeDays } = recipe;
  return joinParts([
    t(`common.kinds.${kind}`),
    targetLossPct !== null &&
      t('recipes.targetLoss', { target: formatter.formatPct(targetLossPct) }),
    targetAgeDays !== null && t('recipes.targetAge', { count: targetAgeDays }),
  ]);
}

/** "Weigh in, Check humidity"; empty without default reminders. */
export function formatRecipeTasks({ defaultReminders }: RecipeInput): string {
  return [...new Set(defaultReminders.map(getTaskName))].join(', ');
}
