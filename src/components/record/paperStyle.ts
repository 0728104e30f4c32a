import { OUTLINE_WIDTH, spacing } from '@/theme';

export const PAPER_COLOR = '#FFFFFF';
export const PAPER_PADDING = spacing.lg;

/** The width of a chart column in the PDF, where a chart is printed at its size on screen. */
const MAX_CHART_WIDTH = 328;

export function getChartWidth(windowWidth: number): number {
  const inset = spacing.gutter + OUTLINE_WIDTH + PAPER_PADDING;
  return Math.min(windowWidth - 2 * inset, MAX_CHART_WIDTH);
}
