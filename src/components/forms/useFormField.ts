import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

export interface FormFieldProps<Values extends FieldValues, Input, Value> {
  control: Control<Values, unknown, Input>;
  name: FieldPathByValue<Values, Value>;
}

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus the first invalid field. */
  setInput: (input: unknown) => void;
}

/** `dependentNames` are validated again when this field changes, so a hidden field drops its error. */
export function useFormField<Values extends FieldValues, Input, Value>(
  { control, name }: FormFieldProps<Values, Input, Value>,
  dependentNames?: Path<Values>[],
): FormField<Value> {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  return {
    value: field.value,
    setValue: field.onChange,
    error: fieldState.error?.message,
    setInput: field.ref,
  };
}
