import type { StackNavigationOptions } from 'expo-router/js-stack';

import { motion } from '@/theme';

/** Options for a route that renders Sheet. Sheet animates its entrance; the stack fades it out. */
export const sheetScreenOptions: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
  gestureEnabled: false,
  cardOverlayEnabled: false,
  cardStyle: { backgroundColor: 'transparent' },
  transitionSpec: {
    open: { animation: 'timing', config: { duration: 0 } },
    close: { animation: 'timing', config: { duration: motion.fadeMs } },
  },
  cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } }),
};
