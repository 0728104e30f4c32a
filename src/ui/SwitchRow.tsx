import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { motion, OUTLINE_WIDTH, radii } from '@/theme';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { PressableSurface } from './PressableSurface';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps) {
  const { colors, isDark, isMotionReduced } = useTheme();
  const { playSelection } = useHaptics();
  const darkBorderColor = value ? colors.primary : colors.fieldBorder;

  return (
    <PressableSurface
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => {
        playSelection();
        onChange(!value);
      }}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View
            style={[
              styles.track,
              {
                backgroundColor: value ? colors.primary : colors.track,
                borderColor: isDark ? darkBorderColor : colors.outline,
              },
              disabled && styles.disabled,
            ]}
          >
            <Animated.View
              style={[
                styles.thumb,
                {
                  backgroundColor: colors.paper,
                  borderColor: colors.ink,
                  transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                  transitionProperty: 'transform',
                  transitionDuration: isMotionReduced ? 0 : motion.pressOutMs,
                },
              ]}
            />
          </View>
        }
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, borderWidth: OUTLINE_WIDTH, padding: 2 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  disabled: { opacity: 0.4 },
});
