import { renderHook } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { createTheme } from '@/theme';

import { useHaptics } from './useHaptics';
import { ThemeContext } from './useTheme';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

it.each([
  [true, 1],
  [false, 0],
])(
  'with hapticsEnabled %s plays the selection feedback %i times',
  (hapticsEnabled, expectedCount) => {
    jest.mocked(selectionAsync).mockClear();
    const theme = createTheme({
      colorScheme: 'light',
      hasLargeControls: false,
      hapticsEnabled,
      isMotionReduced: false,
    });
    const { result } = renderHook(useHaptics, {
      wrapper: ({ children }) => <ThemeContext value={theme}>{children}</ThemeContext>,
    });

    result.current.playSelection();

    expect(selectionAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
