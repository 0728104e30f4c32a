import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { toDate, toLocalDate } from '@/lib/dates';
import { useIsLocked } from '@/state/lock/useIsLocked';
import { useNow } from '@/state/minute';
import { useFormatter } from '@/state/settings';
import { useServices } from '@/state/useApp';
import { spacing } from '@/theme';
import { FieldButton } from '@/ui/FieldButton';

import { type FormFieldProps, useFormField } from './useFormField';

interface FormDateFieldProps<Values extends FieldValues, Input> extends FormFieldProps<
  Values,
  Input,
  string
> {
  label: string;
  /** The value is a LocalDate for `date`, and an IsoDateTime for `datetime`. */
  mode: 'date' | 'datetime';
  hint?: string;
  isLabelHidden?: boolean;
}

export function FormDateField<Values extends FieldValues, Input>({
  control,
  name,
  mode,
  ...fieldProps
}: FormDateFieldProps<Values, Input>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const { formatDay, formatDayAndTime, locale } = useFormatter();
  const now = useNow();
  const isLocked = useIsLocked();
  const [isOpen, setIsOpen] = useState(false);
  const { value, setValue, error } = useFormField<Values, Input, string>({ control, name });
  const isDateOnly = mode === 'date';

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.field}>
      <FieldButton
        {...fieldProps}
        icon={CalendarIcon}
        value={isDateOnly ? formatDay(value, now) : formatDayAndTime(value, now)}
        actionLabel={isOpen ? t('common.close') : t('common.change')}
        error={error}
        isExpanded={isOpen}
        onPress={togglePicker}
      />
      {/* The picker of Android is a native dialog, which would stay above the lock. */}
      {isOpen && !isLocked && (
        <DateTimePicker
          label={fieldProps.label}
          mode={mode}
          value={toDate(value)}
          isDark={isDark}
          uses24HourClock={locale.uses24HourClock}
          onChange={(date) => setValue(isDateOnly ? toLocalDate(date) : date.toISOString())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
