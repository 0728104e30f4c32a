import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/TextField';

import { type FormFieldProps, useFormField } from './useFormField';

export type FormTextFieldProps<Values extends FieldValues, Input> = FormFieldProps<
  Values,
  Input,
  string
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

export function FormTextField<Values extends FieldValues, Input>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Input>) {
  const { value, setValue, error, setInput } = useFormField<Values, Input, string>({
    control,
    name,
  });
  return (
    <TextField
      {...textFieldProps}
      ref={setInput}
      value={value}
      onChangeText={setValue}
      error={error}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Input>(
  props: FormTextFieldProps<Values, Input>,
) {
  return <FormTextField variant="figure" inputMode="decimal" {...props} />;
}
