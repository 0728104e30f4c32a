import Diff from 'lucide-react-native/icons/diff';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toggleSign } from '@/lib/decimalInput';
import { useFormatter } from '@/state/settings';
import { IconButton } from '@/ui/IconButton';

import { FormNumberField, type FormTextFieldProps } from './FormTextField';
import { useFormField } from './useFormField';

/** Has a sign button, because the decimal keypad of iOS has no minus key. */
export function FormTemperatureField<Values extends FieldValues, Input>(
  props: FormTextFieldProps<Values, Input>,
) {
  const { t } = useTranslation();
  const { tempSymbol } = useFormatter();
  const { value, setValue } = useFormField<Values, Input, string>(props);
  return (
    <FormNumberField
      {...props}
      suffix={tempSymbol}
      leading={
        <IconButton
          icon={Diff}
          variant="plain"
          color="accent"
          label={t('readings.toggleSign')}
          onPress={() => setValue(toggleSign(value))}
        />
      }
    />
  );
}
