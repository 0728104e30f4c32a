import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getBoxShadow, OUTLINE_WIDTH, radii, spacing } from '@/theme';

export type CardTone = 'surface' | 'primary' | 'charcuterie' | 'paid';

interface CardProps extends ViewProps {
  /** Any tone but surface is the featured card, whose text needs `onPrimary` or `onPaid`. */
  tone?: CardTone;
  padded?: boolean;
}

export function Card({ tone = 'surface', padded = true, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const elevation = tone === 'surface' ? 'card' : 'featuredCard';
  return (
    <View
      {...viewProps}
      style={[
        {
          backgroundColor: colors[tone],
          borderColor: colors.outline,
          borderRadius: radii[elevation],
          borderWidth: OUTLINE_WIDTH,
          boxShadow: getBoxShadow(colors, elevation),
          padding: padded ? spacing.lg : 0,
        },
        style,
      ]}
    />
  );
}
