import { createContext, useContext } from 'react';

import { createTheme, type Theme } from '@/theme';

export const ThemeContext = createContext<Theme>(
  createTheme({
    colorScheme: 'light',
    hasLargeControls: false,
    hapticsEnabled: true,
    isMotionReduced: false,
  }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
