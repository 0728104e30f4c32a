import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorName, type Elevation, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'ink' | 'paper' | 'paid' | 'danger' | 'link';

interface ButtonAppearance {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
  elevation?: Elevation;
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: { content: 'onPrimary', fill: 'primary', border: 'outline', elevation: 'button' },
  secondary: { content: 'text', fill: 'surface', border: 'outline', elevation: 'button' },
  paid: { content: 'onPaid', fill: 'paid', border: 'outline', elevation: 'button' },
  danger: { content: 'onError', fill: 'error', border: 'outline', elevation: 'button' },
  ink: { content: 'paper', fill: 'ink', border: 'ink' },
  paper: { content: 'ink', fill: 'paper', border: 'ink' },
  link: { content: 'accent' },
};

const DISABLED_APPEARANCE: ButtonAppearance = {
  content: 'textSecondary',
  fill: 'surfaceMuted',
  border: 'divider',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isBusy = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors, isDark, targetSize } = useTheme();
  const isLink = variant === 'link';
  const isCompact = size === 'compact' || isLink;
  const { content, fill, border } = disabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  // In the dark theme, a secondary button has the fill of a card and no shadow to set it apart.
  const borderName = isDark && fill === 'surface' ? 'fieldBorder' : border;

  return (
    <PressableSurface
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      elevation={APPEARANCES[variant].elevation}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: isCompact ? targetSize : targetSize + spacing.sm, minWidth: targetSize },
        !isLink && [
          styles.filled,
          { backgroundColor: fill && colors[fill], borderColor: borderName && colors[borderName] },
        ],
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={18} />
      )}
      <Text
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={18} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  filled: {
    borderRadius: radii.button,
    borderWidth: OUTLINE_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  disabled: { boxShadow: '0px 0px 0px transparent' },
  label: { flexShrink: 1 },
});
