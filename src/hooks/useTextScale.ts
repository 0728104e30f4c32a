import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

/** The system font scale multiplied by the theme's `textScale`, for layouts that reflow. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useTheme().textScale;
}

/** The window width divided by the text scale: how much text fits on a line. */
export function useUnscaledWidth(): number {
  return useWindowDimensions().width / useTextScale();
}
