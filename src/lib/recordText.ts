import { t } from '@/i18n';

import type { Formatter } from './formatter';
import type { Reading, StageEvent, WeightAdjustment } from './model';

export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function getStageEventName({ fromStage, toStage }: StageEvent): string {
  return t(`journal.stageEvents.${fromStage === 'finished' ? 'reopened' : toStage}`);
}

export function getAdjustmentName({ type, weightBeforeG, weightAfterG }: WeightAdjustment): string {
  if (type === 'cut') return t('adjustments.names.cut');
  return t(`adjustments.names.${weightAfterG > weightBeforeG ? 'coatingAdded' : 'coatingRemoved'}`);
}

/** "840 g to 700 g". */
export function formatAdjustmentChange(adjustment: WeightAdjustment, formatter: Formatter): string {
  return t('adjustments.change', {
    before: formatter.formatWeight(adjustment.weightBeforeG),
    after: formatter.formatWeight(adjustment.weightAfterG),
  });
}

/** "12.5 °C · 76% RH · pH 5.60". */
export function formatConditions(
  { tempC, humidityPct, ph }: Reading,
  formatter: Formatter,
): string {
  return joinParts([
    tempC !== null && formatter.formatTemperature(tempC),
    humidityPct !== null &&
      t('readings.humidityValue', { value: formatter.formatPct(humidityPct) }),
    ph !== null && t('readings.phValue', { value: formatter.formatPh(ph) }),
  ]);
}
