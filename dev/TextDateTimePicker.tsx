import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { TextField } from '@/ui/TextField';

const PATTERNS = { date: 'yyyy-MM-dd', datetime: 'yyyy-MM-dd HH:mm' };

/** Stands in for the native picker, which renders nothing in a browser or in Jest. */
export function TextDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(lightFormat(value, pattern));

  function handleChangeText(nextText: string) {
    setText(nextText);
    const date = parseISO(nextText);
    if (nextText.length === pattern.length && !Number.isNaN(date.getTime())) onChange(date);
  }

  return (
    <TextField label="Picker value" hint={pattern} value={text} onChangeText={handleChangeText} />
  );
}
