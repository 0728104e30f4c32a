import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { WeightAdjustment } from '@/lib/model';
import { formatAdjustmentChange, getAdjustmentName, joinParts } from '@/lib/recordText';
import { useFormatter } from '@/state/settings';

import { MeasureRowContent } from './MeasureRowContent';
import { getEditAdjustmentPath } from '../adjustments/adjustmentPath';

interface AdjustmentRowProps {
  adjustment: WeightAdjustment;
  lossPct: number | null;
}

export function AdjustmentRow({ adjustment, lossPct }: AdjustmentRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <MeasureRowContent
      takenAt={adjustment.takenAt}
      details={joinParts([
        getAdjustmentName(adjustment),
        formatAdjustmentChange(adjustment, formatter),
      ])}
      note={adjustment.note}
      weightG={adjustment.weightAfterG}
      lossPct={lossPct}
      accessibilityHint={t('adjustments.edit')}
      onPress={() => router.navigate(getEditAdjustmentPath(adjustment))}
    />
  );
}
