import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReminderFormValues, ReminderInput } from '@/lib/reminderInput';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';

import { FormDateField } from '../forms/FormDateField';
import { useFormField } from '../forms/useFormField';

export function EndDateFields({
  control,
}: {
  control: Control<ReminderFormValues, unknown, ReminderInput>;
}) {
  const { t } = useTranslation();
  const { value: hasEndDate, setValue } = useFormField<ReminderFormValues, ReminderInput, boolean>(
    { control, name: 'hasEndDate' },
    ['endsOn'],
  );
  return (
    <Card padded={false}>
      <SwitchRow
        icon={CalendarOff}
        title={t('reminders.form.hasEndDate')}
        value={hasEndDate}
        onChange={setValue}
      />
      {hasEndDate && (
        <View style={styles.date}>
          <FormDateField
            isLabelHidden
            control={control}
            name="endsOn"
            mode="date"
            label={t('reminders.form.endsOn')}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
