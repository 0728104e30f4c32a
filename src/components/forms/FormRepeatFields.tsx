import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/ui/Field';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { FormNumberField } from './FormTextField';
import { useFormField } from './useFormField';

interface FormRepeatFieldsProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  isRepeatingName: FieldPathByValue<Values, boolean>;
  repeatDaysName: FieldPathByValue<Values, string>;
  /** Further fields that only a repeating reminder has, and their names. */
  children?: ReactNode;
  childNames?: Path<Values>[];
}

export function FormRepeatFields<Values extends FieldValues, Input>({
  control,
  isRepeatingName,
  repeatDaysName,
  children,
  childNames = [],
}: FormRepeatFieldsProps<Values, Input>) {
  const { t } = useTranslation();
  const { value: isRepeating, setValue } = useFormField<Values, Input, boolean>(
    { control, name: isRepeatingName },
    [repeatDaysName, ...childNames],
  );
  const repeatDays = Number(useWatch({ control, name: repeatDaysName }));
  return (
    <>
      <Field label={t('reminders.form.repeat')}>
        <SegmentedControl
          label={t('reminders.form.repeat')}
          options={[
            { value: false, label: t('reminders.repeatOnce') },
            { value: true, label: t('reminders.form.repeating') },
          ]}
          value={isRepeating}
          onChange={setValue}
        />
      </Field>
      {isRepeating && (
        <>
          <FormNumberField
            selectTextOnFocus
            control={control}
            name={repeatDaysName}
            inputMode="numeric"
            label={t('reminders.form.repeatDays')}
            suffix={t('reminders.form.dayUnit', { count: repeatDays })}
          />
          {children}
        </>
      )}
    </>
  );
}
