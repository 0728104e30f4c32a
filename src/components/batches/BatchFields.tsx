import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BatchFormValues, BatchInput } from '@/lib/batchInput';

import { FormDateField } from '../forms/FormDateField';
import { FormKindField } from '../forms/FormKindField';
import { FormTargetFields } from '../forms/FormTargetFields';
import { FormTextField } from '../forms/FormTextField';
import { FormWeightField } from '../forms/FormWeightField';

interface BatchFieldsProps {
  control: Control<BatchFormValues, unknown, BatchInput>;
  templateField?: ReactNode;
}

export function BatchFields({ control, templateField }: BatchFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('batches.form.name')}
        placeholder={t('batches.form.namePlaceholder')}
      />
      {templateField}
      <FormKindField control={control} name="kind" />
      <FormDateField
        control={control}
        name="startedAt"
        mode="date"
        label={t('batches.form.startDate')}
      />
      <FormWeightField
        control={control}
        name="initialWeightG"
        label={t('batches.form.initialWeight')}
        hint={t('batches.form.initialWeightHint')}
      />
      <FormTargetFields control={control} lossName="targetLossPct" ageName="targetAgeDays" />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('batches.form.notes')}
        placeholder={t('batches.form.notesPlaceholder')}
      />
    </>
  );
}
