import { StyleSheet } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** radio for one of several, checkbox for an independent toggle, button for a shortcut. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
}: ChipProps) {
  const { colors, targetSize } = useTheme();
  const { playSelection } = useHaptics();
  return (
    <PressableSurface
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={[
        styles.chip,
        {
          minHeight: targetSize,
          minWidth: targetSize,
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.outline : colors.divider,
        },
      ]}
    >
      <Text
        variant="detailStrong"
        align="center"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
      >
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
});
