import { t } from '@/i18n';
import type { BatchSummary } from '@/lib/batchSummary';
import type { Formatter } from '@/lib/formatter';
import { joinParts } from '@/lib/recordText';
import { countDaysInStage, getAgingProgress } from '@/lib/stages';

export const KIND_TONES = { cheese: 'primary', charcuterie: 'charcuterie' } as const;

export interface BatchProgress {
  /** "27.4%" or "Day 61". */
  figure: string;
  /** " / 35%" or " of 90"; empty without a target. */
  targetSuffix: string;
  bar: { fraction: number; label: string } | null;
}

export function getLossProgress(batch: BatchSummary, formatter: Formatter): BatchProgress {
  const lossPct = batch.weightStatus?.lossPct ?? null;
  const figure = formatter.formatLoss(lossPct);
  if (batch.targetLossPct === null) return { figure, targetSuffix: '', bar: null };
  return {
    figure,
    targetSuffix: ` / ${formatter.formatPct(batch.targetLossPct)}`,
    bar: { fraction: (lossPct ?? 0) / batch.targetLossPct, label: t('batches.lossProgress') },
  };
}

/** Progress by weight loss, or by age for a batch that has only a target age. */
export function getRowProgress(
  batch: BatchSummary,
  formatter: Formatter,
  now: Date,
): BatchProgress {
  const aging = batch.targetLossPct === null ? getAgingProgress(batch, now) : null;
  if (!aging) return getLossProgress(batch, formatter);
  const { dayCount, targetAgeDays } = aging;
  return {
    figure: t('batches.agingFigure', { dayCount }),
    targetSuffix: t('batches.agingFigureTarget', { targetAgeDays }),
    bar: { fraction: dayCount / targetAgeDays, label: t('batches.ageProgress') },
  };
}

/** "Aging · 23 days", followed by what the progress figure leaves out. */
export function formatRowStatus(batch: BatchSummary, formatter: Formatter, now: Date): string {
  const { stage, stageChangedAt, targetLossPct, weightStatus } = batch;
  const lossPct = weightStatus?.lossPct ?? null;
  const isFigureAge = targetLossPct === null && getAgingProgress(batch, now) !== null;
  return joinParts([
    stage === 'finished'
      ? t('batches.finishedOn', { date: formatter.formatDate(stageChangedAt, now) })
      : t('batches.stageSince', {
          stage: t(`common.stages.${stage}`),
          count: countDaysInStage(batch, now),
        }),
    isFigureAge &&
      lossPct !== null &&
      t('readings.lossValue', { value: formatter.formatLoss(lossPct) }),
    weightStatus?.isTargetReached && t('batches.targetReached'),
  ]);
}
