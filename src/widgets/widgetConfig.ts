import type { Kind } from '@/lib/model';
import { type ColorScheme, palettes } from '@/theme';

/** The name of the widget in the native configuration of both platforms. */
export const WIDGET_NAME = 'BatchesWidget';

type HexColor = `#${string}`;

export type WidgetColors = Record<'background' | 'text' | 'textSecondary' | Kind, HexColor>;

export function getWidgetColors(colorScheme: ColorScheme): WidgetColors {
  const { surface, text, textSecondary, primary, charcuterie } = palettes[colorScheme];
  return { background: surface, text, textSecondary, cheese: primary, charcuterie } as WidgetColors;
}
