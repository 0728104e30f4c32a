import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RatingInput } from '@/ui/RatingInput';

import { FormTextField } from '../forms/FormTextField';
import { useFormField } from '../forms/useFormField';

interface TastingFieldsProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  ratingName: FieldPathByValue<Values, number | null>;
  noteName: FieldPathByValue<Values, string>;
}

export function TastingFields<Values extends FieldValues, Input>({
  control,
  ratingName,
  noteName,
}: TastingFieldsProps<Values, Input>) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<Values, Input, number | null>({
    control,
    name: ratingName,
  });
  return (
    <>
      <RatingInput
        label={t('journal.tasting.rating')}
        value={value}
        onChange={setValue}
        getStarLabel={(count) => t('journal.tasting.stars', { count })}
      />
      <FormTextField
        multiline
        control={control}
        name={noteName}
        label={t('journal.tasting.note')}
        hint={t('common.optional')}
        placeholder={t('journal.tasting.notePlaceholder')}
      />
    </>
  );
}
