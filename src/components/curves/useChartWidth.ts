import { useWindowDimensions } from 'react-native';

import { OUTLINE_WIDTH, spacing } from '@/theme';

/** The inner width of a card between the gutters. Measuring it would leave the first frame empty. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (spacing.gutter + OUTLINE_WIDTH + spacing.lg);
}
