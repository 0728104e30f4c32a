import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderFormValues, ReminderInput } from '@/lib/reminderInput';
import { requestCalendarAccess } from '@/state/reminders/calendarSync';
import type { CalendarFailure } from '@/state/reminders/reminderSyncStore';
import { useApp } from '@/state/useApp';
import { Card } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';

import { CalendarAccessBanner } from './CalendarAccessBanner';
import { type FormFieldProps, useFormField } from '../forms/useFormField';

/** Turns itself off again, with the reason, when no event could be created. */
export function CalendarCopySwitch(
  props: FormFieldProps<ReminderFormValues, ReminderInput, boolean>,
) {
  const { t } = useTranslation();
  const app = useApp();
  const { value, setValue } = useFormField<ReminderFormValues, ReminderInput, boolean>(props);
  const [failure, setFailure] = useState<CalendarFailure | null>(null);

  async function changeValue(isEnabled: boolean) {
    setValue(isEnabled);
    const accessFailure = isEnabled ? await requestCalendarAccess(app) : null;
    setFailure(accessFailure);
    if (accessFailure) setValue(false);
  }

  return (
    <>
      {/* Below the switch, which ends the form, the banner would be out of view on a small phone. */}
      {failure && <CalendarAccessBanner failure={failure} />}
      <Card padded={false}>
        <SwitchRow
          icon={CalendarPlus}
          title={t('reminders.form.copyToCalendar')}
          value={value}
          onChange={(isEnabled) => void changeValue(isEnabled)}
        />
      </Card>
    </>
  );
}
