import { type TextVariant, type Theme, typography } from '@/theme';

/** Limits on the total text scale. Above them, one word or figure is wider than a 320 pt screen. */
const MAX_TEXT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.6,
  heading: 1.7,
  figureHero: 1.2,
  figureLarge: 1.5,
};

/** The `maxFontSizeMultiplier` of a variant. It applies on top of the theme's `textScale`. */
export function getMaxFontScale(
  variant: TextVariant,
  { textScale, maxTextScale }: Pick<Theme, 'textScale' | 'maxTextScale'>,
) {
  const limit = Math.min(MAX_TEXT_SCALES[variant] ?? Infinity, maxTextScale ?? Infinity);
  // React Native ignores a multiplier below 1.
  return limit === Infinity ? undefined : Math.max(limit / textScale, 1);
}

export function getTextStyle(variant: TextVariant, textScale: number) {
  const style = typography[variant];
  if (textScale === 1) return style;
  return {
    ...style,
    fontSize: style.fontSize * textScale,
    lineHeight: style.lineHeight * textScale,
  };
}
