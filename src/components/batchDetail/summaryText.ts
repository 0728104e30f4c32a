import { t } from '@/i18n';
import type { BatchSummary } from '@/lib/batchSummary';
import type { Formatter } from '@/lib/formatter';
import { joinParts } from '@/lib/recordText';
import { countDaysInStage, getAgingProgress } from '@/lib/stages';

/** "From 1,600 g · 122 g to go". A baseline from after the start date shows its date. */
export function formatBaselineLine(batch: BatchSummary, formatter: Formatter, now: Date): string {
  if (!batch.weightStatus) return t('batches.detail.noBaseline');
  const { model, latestWeighing, targetWeightG, isTargetReached } = batch.weightStatus;
  const weight = formatter.formatWeight(model.baseline.weightG);
  const isFromStart = model.baseline.source === 'initialWeight' && batch.baselineAt === null;
  const date = formatter.formatDate(model.baseline.takenAt, now);
  const remainingG = targetWeightG === null ? 0 : latestWeighing.weightG - targetWeightG;
  return joinParts([
    isFromStart
      ? t('batches.detail.baseline', { weight })
      : t('batches.detail.baselineOn', { weight, date }),
    model.adjustments.length > 0 && t('batches.detail.adjusted'),
    isTargetReached
      ? t('batches.targetReached')
      : remainingG > 0 && t('batches.detail.toGo', { weight: formatter.formatWeight(remainingG) }),
  ]);
}

export interface SummaryFact {
  label: string;
  value: string;
}

export function listSummaryFacts(
  batch: BatchSummary,
  formatter: Formatter,
  now: Date,
): SummaryFact[] {
  const targetWeightG = batch.weightStatus?.targetWeightG ?? null;
  const aging = getAgingProgress(batch, now);
  const facts: SummaryFact[] = [
    {
      label: t(`batches.detail.inStage.${batch.stage}`),
      value:
        batch.stage === 'finished'
          ? formatter.formatDate(batch.stageChangedAt, now)
          : t('common.days', { count: countDaysInStage(batch, now) }),
    },
  ];
  if (targetWeightG !== null) {
    const value = formatter.formatWeight(targetWeightG);
    facts.push({ label: t('batches.detail.targetWeight'), value });
  }
  if (batch.targetAgeDays !== null) {
    const value = aging
      ? joinParts([
          t('batches.agingDay', { ...aging }),
          formatter.formatDate(aging.targetDate, now),
        ])
      : t('common.days', { count: batch.targetAgeDays });
    facts.push({ label: t('batches.detail.targetAge'), value });
  }
  return facts;
}
