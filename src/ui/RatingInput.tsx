import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

import { Field } from './Field';
import { PressableSurface } from './PressableSurface';
import { RATING_VALUES, RatingStar } from './RatingStar';

interface RatingInputProps {
  label: string;
  value: number | null;
  /** Receives null when the selected star is pressed again. */
  onChange: (value: number | null) => void;
  getStarLabel: (rating: number) => string;
  error?: string;
}

export function RatingInput({ label, value, onChange, getStarLabel, error }: RatingInputProps) {
  const { targetSize } = useTheme();
  const { playSelection } = useHaptics();
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {RATING_VALUES.map((rating) => (
          <PressableSurface
            key={rating}
            role="radio"
            aria-label={getStarLabel(rating)}
            aria-checked={rating === value}
            onPress={() => {
              playSelection();
              onChange(rating === value ? null : rating);
            }}
            style={[styles.star, { width: targetSize + spacing.sm, height: targetSize }]}
          >
            <RatingStar isFilled={value !== null && rating <= value} size={34} />
          </PressableSurface>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
