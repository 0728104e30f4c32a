import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { ThemeContext } from '@/hooks/useTheme';
import type { Preferences } from '@/state/preferences';
import { createTheme } from '@/theme';

type ThemeProviderProps = Pick<
  Preferences,
  'appearance' | 'hasLargeControls' | 'hapticsEnabled'
> & {
  children: ReactNode;
};

export function ThemeProvider({
  appearance,
  hasLargeControls,
  hapticsEnabled,
  children,
}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => createTheme({ colorScheme, hasLargeControls, hapticsEnabled, isMotionReduced }),
    [colorScheme, hasLargeControls, hapticsEnabled, isMotionReduced],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
