import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestCalendarAccess } from '@/state/reminders/calendarSync';
import { useReminderSyncState } from '@/state/reminders/reminderQueries';
import { retryReminderSync } from '@/state/reminders/reminderSync';
import { useApp } from '@/state/useApp';
import { spacing } from '@/theme';
import { Banner } from '@/ui/Banner';

import { useOpenSettings } from './useOpenSettings';

/** Says why notifications or calendar copies are missing, and offers the way to get them back. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const app = useApp();
  const openSettings = useOpenSettings();
  const isPermissionDenied = useReminderSyncState('isPermissionDenied');
  const hasSchedulerFailure = useReminderSyncState('hasSchedulerFailure');
  const calendarFailure = useReminderSyncState('calendarFailure');
  if (!isPermissionDenied && !hasSchedulerFailure && !calendarFailure) return null;

  // After a restore the permission has never been requested, and iOS Settings has no switch for it.
  async function allowCalendarAccess() {
    if ((await requestCalendarAccess(app)) === 'denied') openSettings();
    else retryReminderSync(app);
  }

  const retryAction = { label: t('common.retry'), onPress: () => retryReminderSync(app) };
  const settingsAction = { label: t('reminders.openSettings'), onPress: openSettings };
  const allowAction = {
    label: t('reminders.calendar.allow'),
    onPress: () => void allowCalendarAccess(),
  };

  return (
    <View style={styles.banners}>
      {(isPermissionDenied || hasSchedulerFailure) && (
        <Banner
          icon={BellOff}
          message={t(`reminders.notification.${isPermissionDenied ? 'denied' : 'rejected'}`)}
          action={isPermissionDenied ? settingsAction : retryAction}
        />
      )}
      {calendarFailure && (
        <Banner
          icon={CalendarX}
          message={t(`reminders.calendar.syncFailures.${calendarFailure}`)}
          action={calendarFailure === 'denied' ? allowAction : retryAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm, marginBottom: spacing.lg } });
