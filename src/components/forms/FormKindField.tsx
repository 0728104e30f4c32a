import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Kind, KINDS } from '@/lib/model';
import { Field } from '@/ui/Field';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { type FormFieldProps, useFormField } from './useFormField';

export function FormKindField<Values extends FieldValues, Input>(
  props: FormFieldProps<Values, Input, Kind>,
) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<Values, Input, Kind>(props);
  return (
    <Field label={t('batches.form.kind')}>
      <SegmentedControl
        label={t('batches.form.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`common.kinds.${kind}`) }))}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}
