import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useIsContentHidden } from '@/hooks/useIsContentHidden';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { FIELD_PADDING, getFieldBoxStyle } from './fieldStyles';
import { Icon } from './Icon';
import { getTextStyle } from './textStyles';

interface PickerFieldProps<T extends string> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  error?: string;
  hint?: string;
}

export function PickerField<T extends string>({
  label,
  options,
  value,
  onChange,
  error,
  hint,
}: PickerFieldProps<T>) {
  const theme = useTheme();
  const isHidden = useIsContentHidden();
  const { colors } = theme;
  const [isActive, setIsActive] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('detailStrong', theme.textScale);
  const textStyle = { fontFamily, fontSize, color: colors.text, backgroundColor: colors.surface };
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selectedValue: T) => onChange(selectedValue),
    children: options.map((option) => (
      <Picker.Item key={option.value} {...option} style={textStyle} />
    )),
  };

  // iOS draws the picker as a tall wheel, so it stays collapsed until the field is pressed.
  if (Platform.OS === 'ios') {
    return (
      <View>
        <FieldButton
          label={label}
          value={options.find((option) => option.value === value)?.label ?? ''}
          error={error}
          hint={hint}
          isExpanded={isActive}
          onPress={() => {
            Keyboard.dismiss();
            setIsActive(!isActive);
          }}
        />
        {isActive && <Picker {...pickerProps} itemStyle={{ fontFamily, color: colors.text }} />}
      </View>
    );
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={getFieldBoxStyle(theme, { isInvalid: Boolean(error), isFocused: isActive })}>
        {/* The open dropdown is a native window above the app lock; a remount closes it. */}
        <Picker
          key={String(isHidden)}
          {...pickerProps}
          mode="dropdown"
          onFocus={() => setIsActive(true)}
          onBlur={() => setIsActive(false)}
          style={[styles.picker, textStyle]}
        />
        <View style={[styles.chevron, { backgroundColor: colors.surface }]}>
          <Icon icon={ChevronDown} color="textSecondary" />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    marginHorizontal: 10,
    borderWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Covers the platform's own arrow, which cannot be styled.
  chevron: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: FIELD_PADDING,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
});
