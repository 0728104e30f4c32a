import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarFailure } from '@/state/reminders/reminderSyncStore';
import { spacing } from '@/theme';
import { Banner } from '@/ui/Banner';

import { useOpenSettings } from './useOpenSettings';

/** Goes below the row that asked for calendar access, inside the same unpadded card. */
export function CalendarAccessBanner({ failure }: { failure: CalendarFailure }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const settingsAction = { label: t('reminders.openSettings'), onPress: openSettings };
  return (
    <View style={styles.container}>
      <Banner
        icon={CalendarX}
        message={t(`reminders.calendar.accessFailures.${failure}`)}
        action={failure === 'denied' ? settingsAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
