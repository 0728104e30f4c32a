import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/ui/FieldRow';

import { FormNumberField } from './FormTextField';

interface FormTargetFieldsProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  lossName: FieldPathByValue<Values, string>;
  ageName: FieldPathByValue<Values, string>;
}

export function FormTargetFields<Values extends FieldValues, Input>({
  control,
  lossName,
  ageName,
}: FormTargetFieldsProps<Values, Input>) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <FormNumberField
        control={control}
        name={lossName}
        label={t('batches.form.targetLoss')}
        hint={t('batches.form.targetLossHint')}
        suffix="%"
      />
      <FormNumberField
        control={control}
        name={ageName}
        inputMode="numeric"
        label={t('batches.form.targetAge')}
        hint={t('batches.form.targetAgeHint')}
        suffix={t('common.daysUnit')}
      />
    </FieldRow>
  );
}
