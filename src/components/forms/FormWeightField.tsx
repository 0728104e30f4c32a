import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeightText } from '@/lib/numberFields';
import { WEIGHT_SCALES } from '@/lib/units';
import { useSetting } from '@/state/settings';
import { spacing } from '@/theme';
import { Field } from '@/ui/Field';
import { FieldRow } from '@/ui/FieldRow';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { type FormFieldProps, useFormField } from './useFormField';

type FormWeightFieldProps<Values extends FieldValues, Input> = FormFieldProps<
  Values,
  Input,
  WeightText
> &
  Pick<
    TextFieldProps,
    'label' | 'hint' | 'variant' | 'trailing' | 'autoFocus' | 'onSubmitEditing' | 'submitBehavior'
  >;

/** A weight in the user's unit: one input, or two for pounds and ounces. */
export function FormWeightField<Values extends FieldValues, Input>({
  control,
  name,
  label,
  hint,
  trailing,
  autoFocus,
  variant = 'figure',
  onSubmitEditing,
  submitBehavior,
}: FormWeightFieldProps<Values, Input>) {
  const { t } = useTranslation();
  const weightUnit = useSetting('weightUnit');
  const { value, setValue, error, setInput } = useFormField<Values, Input, WeightText>({
    control,
    name,
  });
  const sharedProps = { variant, inputMode: 'decimal', onSubmitEditing, submitBehavior } as const;
  const amountProps = {
    ...sharedProps,
    ref: setInput,
    autoFocus,
    value: value.amount,
    suffix: WEIGHT_SCALES[weightUnit].symbol,
    onChangeText: (amount: string) => setValue({ ...value, amount }),
  };

  if (weightUnit !== 'lb_oz') {
    return (
      <TextField {...amountProps} label={label} hint={hint} error={error} trailing={trailing} />
    );
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldRow>
        <TextField {...amountProps} isLabelHidden label={t('readings.pounds', { label })} />
        <TextField
          {...sharedProps}
          isLabelHidden
          label={t('readings.ounces', { label })}
          value={value.ounces}
          suffix={WEIGHT_SCALES.oz.symbol}
          onChangeText={(ounces) => setValue({ ...value, ounces })}
        />
      </FieldRow>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Field>
  );
}

const styles = StyleSheet.create({ trailing: { flexDirection: 'row', paddingTop: spacing.xs } });
