import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Task, TASKS } from '@/lib/model';
import { PickerField } from '@/ui/PickerField';

import { FormTextField } from './FormTextField';
import { useFormField } from './useFormField';

interface FormTaskFieldsProps<Values extends FieldValues, Input> {
  control: Control<Values, unknown, Input>;
  taskName: FieldPathByValue<Values, Task>;
  customTextName: FieldPathByValue<Values, string>;
}

export function FormTaskFields<Values extends FieldValues, Input>({
  control,
  taskName,
  customTextName,
}: FormTaskFieldsProps<Values, Input>) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<Values, Input, Task>({ control, name: taskName }, [
    customTextName,
  ]);
  return (
    <>
      <PickerField
        label={t('reminders.form.task')}
        options={TASKS.map((task) => ({ value: task, label: t(`reminders.tasks.${task}`) }))}
        value={value}
        onChange={setValue}
      />
      {value === 'custom' && (
        <FormTextField
          control={control}
          name={customTextName}
          label={t('reminders.form.customText')}
          placeholder={t('reminders.form.customTextPlaceholder')}
        />
      )}
    </>
  );
}
