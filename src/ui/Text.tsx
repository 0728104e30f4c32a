import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName, TextVariant } from '@/theme';

import { getTextStyle, MAX_FONT_SCALES } from './textStyles';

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
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        getTextStyle(variant, textScale),
        { color: colors[color], textAlign: align },
        variant === 'label' && !preserveCase && { textTransform: 'uppercase' },
        style,
      ]}
      {...textProps}
    />
  );
}
