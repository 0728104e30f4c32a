import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/hooks/useTheme';
import { TabBar } from '@/ui/TabBar';

import { useTodayBadge } from '../today/useTodayBadge';

const TABS = [
  { key: 'index', icon: Layers },
  { key: 'today', icon: ListChecks },
  { key: 'recipes', icon: BookOpen },
  { key: 'settings', icon: Settings },
] as const;

function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const todayBadge = useTodayBadge();
  return (
    <TabBar
      tabs={TABS.map((tab) => ({
        ...tab,
        label: t(`common.tabs.${tab.key}`),
        ...(tab.key === 'today' && todayBadge),
      }))}
      selectedKey={state.routes[state.index]?.name ?? 'index'}
      onSelect={(key) => navigation.navigate(key)}
    />
  );
}

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(tabBarProps) => <AppTabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}
