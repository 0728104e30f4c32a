import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { chooseCalendar, requestCalendarAccess } from '@/state/reminders/calendarSync';
import { useWritableCalendars } from '@/state/reminders/reminderQueries';
import type { CalendarFailure } from '@/state/reminders/reminderSyncStore';
import { updateSettings, useSetting } from '@/state/settings';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { ListRow } from '@/ui/ListRow';
import { PickerField } from '@/ui/PickerField';

import { CalendarAccessBanner } from './CalendarAccessBanner';
import { useAction } from '../common/useAction';

/** A row that asks for calendar access, and becomes the list of calendars once it has it. */
export function DefaultCalendarSetting() {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const { data: calendars = [], refetch } = useWritableCalendars();
  const calendar = chooseCalendar(calendars, useSetting('calendarId'));
  const [failure, setFailure] = useState<CalendarFailure | null>(null);

  async function requestAccess() {
    setFailure(await requestCalendarAccess(app));
    await refetch();
  }

  if (!calendar) {
    return (
      <>
        <ListRow
          icon={CalendarIcon}
          title={t('reminders.calendar.defaultTitle')}
          subtitle={t('reminders.calendar.defaultSubtitle')}
          onPress={() => void requestAccess()}
        />
        {failure && (
          <View style={styles.banner}>
            <CalendarAccessBanner failure={failure} />
          </View>
        )}
      </>
    );
  }
  return (
    <View style={styles.field}>
      <PickerField
        label={t('reminders.calendar.defaultTitle')}
        hint={t('reminders.calendar.defaultHint')}
        options={calendars.map(({ id, title, accountName }) => ({
          value: id,
          label:
            title === accountName ? title : t('reminders.calendar.option', { title, accountName }),
        }))}
        value={calendar.id}
        onChange={(calendarId) => void runAction(() => updateSettings(app, { calendarId }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.lg },
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
