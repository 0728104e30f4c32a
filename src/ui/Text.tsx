import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName, TextVariant } from '@/theme';

import { getMaxFontScale, getTextStyle } from './textStyles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Keeps a label such as "pH" out of uppercase. */
  preserveCase?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'textSecondary' : 'text',
  align,
  preserveCase = false,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const { colors, textScale } = theme;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant, theme)}
      style={[
        getTextStyle(variant, textScale),
        { color: colors[color], textAlign: align, minWidth: 0 },
        variant === 'label' && !preserveCase && { textTransform: 'uppercase' },
        style,
      ]}
      {...textProps}
    />
  );
}
