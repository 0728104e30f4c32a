import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import { DisplaySettings } from './DisplaySettings';
import { SettingsSection } from './SettingsSection';
import { UnitSettings } from './UnitSettings';
import { AppLockRow } from '../lock/AppLockRow';
import { PlanSettingsCard } from '../paywall/PlanSettingsCard';
import { DefaultCalendarSetting } from '../reminders/DefaultCalendarSetting';
import { WidgetsRow } from '../widgets/WidgetsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <ScreenHeader eyebrow={t('common.appName')} title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <PlanSettingsCard />
        <SettingsSection title={t('settings.units.title')}>
          <UnitSettings />
        </SettingsSection>
        <SettingsSection title={t('settings.display.title')}>
          <DisplaySettings />
        </SettingsSection>
        <SettingsSection title={t('settings.remindersTitle')}>
          <Card padded={false}>
            <DefaultCalendarSetting />
            <Divider isInset />
            <WidgetsRow />
          </Card>
        </SettingsSection>
        <SettingsSection title={t('settings.data.sectionTitle')}>
          <Card padded={false}>
            <AppLockRow />
            <Divider isInset />
            <ListRow
              icon={Smartphone}
              title={t('settings.data.title')}
              subtitle={t('settings.data.text')}
            />
          </Card>
        </SettingsSection>
        <SettingsSection title={t('settings.about.title')}>
          <Card padded={false}>
            <ListRow
              icon={Info}
              title={t('settings.notice.title')}
              onPress={() => router.navigate('/notice')}
            />
            <Divider isInset />
            <ListRow
              icon={BookOpenText}
              title={t('settings.about.privacy')}
              onPress={() => router.navigate('/privacy')}
            />
            <Divider isInset />
            <ListRow
              icon={FileText}
              title={t('settings.about.terms')}
              onPress={() => router.navigate('/terms')}
            />
          </Card>
        </SettingsSection>
        <Text variant="caption" color="textSecondary" align="center" style={styles.version}>
          {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  version: { paddingTop: spacing.md },
});
