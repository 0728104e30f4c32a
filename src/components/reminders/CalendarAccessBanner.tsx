import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import type { CalendarFailure } from '@/state/reminders/reminderSyncStore';
import { Banner } from '@/ui/Banner';

import { useOpenSettings } from './useOpenSettings';

/** Explains the result of requestCalendarAccess. */
export function CalendarAccessBanner({ failure }: { failure: CalendarFailure }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const settingsAction = { label: t('reminders.openSettings'), onPress: openSettings };
  return (
    <Banner
      icon={CalendarX}
      message={t(`reminders.calendar.accessFailures.${failure}`)}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
