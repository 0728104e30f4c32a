import { useTranslation } from 'react-i18next';

import type { BatchSummary } from '@/lib/batchSummary';
import { parseWeightText, type WeightText } from '@/lib/numberFields';
import {
  getPreviewLossPct,
  isUnusualWeight,
  type TimelinePosition,
  type Weighing,
} from '@/lib/weightLoss';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { Badge } from '@/ui/Badge';

export interface UnusualWeight {
  weightG: number;
  previousWeighing: Weighing;
}

/** What a weight field shows and checks while the user types `weightText` for `position`. */
export function useWeightEntry(
  batch: BatchSummary,
  position: TimelinePosition,
  weightText: WeightText,
  previousWeighing: Weighing | null,
) {
  const { t } = useTranslation();
  const { formatWeight, formatLoss, formatDaysAgo, locale } = useFormatter();
  const now = useNow();
  const weightG = parseWeightText(weightText, locale);
  const lossPct = getPreviewLossPct(batch.weightStatus?.model ?? null, position, weightG);
  const firstWeightHint = batch.weightStatus ? undefined : t('readings.firstWeightHint');
  const isUnusual =
    weightG !== null &&
    previousWeighing !== null &&
    isUnusualWeight(previousWeighing.weightG, weightG);
  const unusualWeight: UnusualWeight | null = isUnusual ? { weightG, previousWeighing } : null;

  return {
    unusualWeight,
    hint: previousWeighing
      ? t('readings.previousWeight', {
          weight: formatWeight(previousWeighing.weightG),
          when: formatDaysAgo(previousWeighing.takenAt, now),
        })
      : firstWeightHint,
    lossBadge: lossPct !== null && (
      <Badge label={t('readings.lossValue', { value: formatLoss(lossPct) })} />
    ),
  };
}
