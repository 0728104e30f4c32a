import { type TextVariant, typography } from '@/theme';

/** Limits on the system font scale. Above them, one word or figure is wider than a 320 pt screen. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.6,
  figureHero: 1.2,
  figureLarge: 1.5,
};

export function getTextStyle(variant: TextVariant, textScale: number) {
  const style = typography[variant];
  if (textScale === 1) return style;
  return {
    ...style,
    fontSize: style.fontSize * textScale,
    lineHeight: style.lineHeight * textScale,
  };
}
