import { t } from '@/i18n';

import type { BatchSummary } from '../batchSummary';
import { type Formatter, NO_VALUE } from '../formatter';
import { joinParts } from '../recordText';
import { countAgeDays, getAgingProgress } from '../stages';
import type { Weighing } from '../weightLoss';
import type { RecordCover, RecordFact, RecordTarget } from './recordModel';

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

export function formatTargetLoss(targetLossPct: number, formatter: Formatter): string {
  return t('pdf.targetLoss', { target: formatter.formatPct(targetLossPct) });
}

export function formatTargetAge(targetAgeDays: number): string {
  return t('pdf.targetAge', { age: t('common.days', { count: targetAgeDays }) });
}

function listFigures(batch: BatchSummary, formatter: Formatter, now: Date): RecordFact[] {
  const { model, latestWeighing, lossPct = null } = batch.weightStatus ?? {};
  const isBaselineAtStart = model?.baseline.source === 'initialWeight' && batch.baselineAt === null;

  function describeWeighing(label: string, weighing: Weighing | undefined): RecordFact {
    if (!weighing) return { label, value: NO_VALUE };
    // startedAt is a calendar date, which must not shift with the time zone.
    const date =
      weighing === model?.baseline && isBaselineAtStart ? batch.startedAt : weighing.takenAt;
    return {
      label,
      value: formatter.formatWeight(weighing.weightG),
      detail: formatter.formatDate(date),
    };
  }

  return [
    {
      label: t('pdf.figures.loss'),
      value: formatter.formatLoss(lossPct),
      detail: model?.adjustments.length ? t('pdf.figures.afterAdjustments') : undefined,
    },
    describeWeighing(t('pdf.figures.baseline'), model?.baseline),
    describeWeighing(t('pdf.figures.latestWeight'), lossPct === null ? undefined : latestWeighing),
    {
      label: t('pdf.figures.age'),
      value: t('common.days', { count: countAgeDays(batch, now) }),
      detail: t('pdf.figures.since', { date: formatter.formatDate(batch.startedAt) }),
    },
  ];
}

function listTargets(batch: BatchSummary, formatter: Formatter, now: Date): RecordTarget[] {
  const { targetLossPct, targetAgeDays, weightStatus } = batch;
  const targets: RecordTarget[] = [];
  if (targetLossPct !== null) {
    const targetWeightG = weightStatus?.targetWeightG ?? null;
    targets.push({
      title: formatTargetLoss(targetLossPct, formatter),
      detail: joinParts([
        targetWeightG !== null &&
          t('pdf.targetWeight', { weight: formatter.formatWeight(targetWeightG) }),
        weightStatus?.isTargetReached && t('batches.targetReached'),
      ]),
      fraction: clampFraction((weightStatus?.lossPct ?? 0) / targetLossPct),
    });
  }
  if (targetAgeDays !== null) {
    const aging = getAgingProgress(batch, now);
    targets.push({
      title: formatTargetAge(targetAgeDays),
      detail: aging
        ? joinParts([t('batches.agingDay', { ...aging }), formatter.formatDate(aging.targetDate)])
        : '',
      fraction: clampFraction((aging?.dayCount ?? 0) / targetAgeDays),
    });
  }
  return targets;
}

export function createCover(batch: BatchSummary, formatter: Formatter, now: Date): RecordCover {
  return {
    title: batch.name,
    subtitle: joinParts([t(`common.kinds.${batch.kind}`), t(`common.stages.${batch.stage}`)]),
    figures: listFigures(batch, formatter, now),
    targets: listTargets(batch, formatter, now),
  };
}
