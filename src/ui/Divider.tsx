import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

/** `isInset` aligns the line with the padding of ListRow, for use in an unpadded card. */
export function Divider({ isInset = false }: { isInset?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        marginHorizontal: isInset ? spacing.lg : 0,
        backgroundColor: colors.divider,
      }}
    />
  );
}
