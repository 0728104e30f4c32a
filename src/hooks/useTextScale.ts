import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

/** The system font scale multiplied by the theme's `textScale`, for layouts that reflow. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useTheme().textScale;
}
