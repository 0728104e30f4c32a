import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useUnscaledWidth } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { PressableSurface } from './PressableSurface';
import { Text } from './Text';
import { PINNED_TEXT_SCALES } from './TextScaleLimit';

/** The window width that four segments need in one row at a text scale of 1. */
const MIN_FOUR_SEGMENT_WIDTH = 300;

interface SegmentedControlProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  role?: 'radiogroup' | 'tablist';
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
}: SegmentedControlProps<T>) {
  const { colors, isDark, targetSize, textScale } = useTheme();
  const { playSelection } = useHaptics();
  const unscaledWidth = useUnscaledWidth();
  const isTabList = role === 'tablist';
  const isDense = options.length > 3;
  const hasTwoColumns = options.length === 2 || (isDense && unscaledWidth < MIN_FOUR_SEGMENT_WIDTH);

  return (
    <View
      role={role}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.label}
            role={isTabList ? 'tab' : 'radio'}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => {
              if (isSelected) return;
              playSelection();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              { minHeight: targetSize, minWidth: hasTwoColumns ? '49%' : targetSize },
              isSelected && {
                backgroundColor: colors.surface,
                borderColor: isDark ? colors.fieldBorder : colors.outline,
              },
            ]}
          >
            <Text
              variant={isDense ? 'captionStrong' : 'detailStrong'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={isTabList ? PINNED_TEXT_SCALES.control / textScale : undefined}
            >
              {option.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.button, padding: 3 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    borderColor: 'transparent',
    borderRadius: radii.button - 3,
    borderWidth: OUTLINE_WIDTH,
    paddingHorizontal: spacing.xs,
  },
});
