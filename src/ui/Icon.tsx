import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme';

/** A Lucide icon, imported by its own path. */
export type IconComponent = ComponentType<{
  color?: string;
  fill?: string;
  size?: number;
  strokeWidth?: number;
}>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', fill, size = 20 }: IconProps) {
  const { colors, textScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        size={size * textScale}
        strokeWidth={2.2}
      />
    </View>
  );
}
