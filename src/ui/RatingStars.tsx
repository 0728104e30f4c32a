import { StyleSheet, View } from 'react-native';

import { RATING_VALUES, RatingStar } from './RatingStar';

export function RatingStars({ value, label }: { value: number; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {RATING_VALUES.map((rating) => (
        <RatingStar key={rating} isFilled={rating <= value} size={17} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 2 } });
