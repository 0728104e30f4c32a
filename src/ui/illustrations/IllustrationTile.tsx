import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/useIsLayoutNarrow';
import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH } from '@/theme';

import { Illustration, type IllustrationProps } from './Illustration';

interface IllustrationTileProps extends Omit<IllustrationProps, 'size'> {
  size?: number;
  shape?: 'tinted' | 'outlined' | 'circle';
  /** For a tile beside a name, which needs the width in a narrow layout. */
  isHiddenWhenNarrow?: boolean;
}

export function IllustrationTile({
  subject,
  variant,
  size = 54,
  shape = 'tinted',
  isHiddenWhenNarrow = false,
}: IllustrationTileProps) {
  const { colors } = useTheme();
  const isNarrow = useIsLayoutNarrow();
  if (isNarrow && isHiddenWhenNarrow) return null;

  const isCircle = shape === 'circle';
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * (isCircle ? 0.5 : 0.3) },
        shape === 'tinted'
          ? { backgroundColor: colors[`${subject}Tile`] }
          : { backgroundColor: colors.paper, borderColor: colors.ink, borderWidth: OUTLINE_WIDTH },
      ]}
    >
      <Illustration
        subject={subject}
        variant={variant}
        size={Math.round(size * (isCircle ? 0.7 : 0.78))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
