import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorName, OUTLINE_WIDTH, radii } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'muted' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  disabled = false,
}: IconButtonProps) {
  const { colors, targetSize } = useTheme();
  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: targetSize, height: targetSize },
        variant === 'outlined' && {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          borderWidth: OUTLINE_WIDTH,
        },
        variant === 'muted' && { backgroundColor: colors.track },
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  disabled: { opacity: 0.4 },
});
