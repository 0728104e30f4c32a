import { Stack, type StackNavigationOptions } from 'expo-router/js-stack';

import { useTheme } from '@/hooks/useTheme';
import { sheetScreenOptions } from '@/ui/sheetScreenOptions';

import { NotificationResponder } from '../reminders/NotificationResponder';

const SHEET_ROUTE_PREFIX = '(sheets)/';

/** The JS stack keeps every route in one view tree. A native modal could draw above the lock. */
export function RootStack() {
  const { colors, isMotionReduced } = useTheme();
  const cardScreenOptions: StackNavigationOptions = {
    headerShown: false,
    presentation: 'card',
    animation: isMotionReduced ? 'fade' : undefined,
    // The fade preset would otherwise replace the edge swipe with a downward drag.
    gestureDirection: 'horizontal',
    // The list below keeps its layout, so going back does not measure its rows again.
    detachPreviousScreen: false,
    cardStyle: { flex: 1, backgroundColor: colors.background },
  };
  return (
    <>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith(SHEET_ROUTE_PREFIX) ? sheetScreenOptions : cardScreenOptions
        }
      />
      <NotificationResponder />
    </>
  );
}
