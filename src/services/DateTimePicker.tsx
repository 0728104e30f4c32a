import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  isDark: boolean;
  uses24HourClock: boolean;
  onChange(value: Date): void;
  onClose(): void;
}

function InlinePicker({ label, mode, value, isDark, onChange }: DateTimePickerProps) {
  return (
    <NativePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(startOfMinute(date))}
    />
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function DialogPicker({ mode, value, uses24HourClock, onChange, onClose }: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    function submitDate(date: Date) {
      onChange(startOfMinute(date));
      onClose();
    }
    function openTimeDialog(date: Date) {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        is24Hour: uses24HourClock,
        onValueChange: (_event, dateWithTime) => submitDate(dateWithTime),
        onDismiss: onClose,
        onError: onClose,
      });
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => (mode === 'date' ? submitDate(date) : openTimeDialog(date)),
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialogs();
    return () => {
      // Android rejects a dismissal once the activity has stopped or is destroyed.
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss('date'),
        DateTimePickerAndroid.dismiss('time'),
      ]);
    };
  }, []);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
