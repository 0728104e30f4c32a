import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, radii } from '@/theme';

import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps) {
  const { colors, isDark, targetSize, textScale } = useTheme();
  const diameter = 30 * textScale;
  const darkBorderColor = isChecked ? colors.primary : colors.fieldBorder;
  return (
    <PressableSurface
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.centered, { width: targetSize, height: targetSize }]}
    >
      <View
        style={[
          styles.centered,
          styles.circle,
          {
            width: diameter,
            height: diameter,
            borderColor: isDark ? darkBorderColor : colors.outline,
          },
          isChecked && { backgroundColor: colors.primary },
        ]}
      >
        {isChecked && <Icon icon={Check} color="onPrimary" size={18} />}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.pill, borderWidth: OUTLINE_WIDTH },
});
