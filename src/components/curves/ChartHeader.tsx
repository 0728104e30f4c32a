import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { Text } from '@/ui/Text';

interface ChartHeaderProps {
  title: string;
  caption?: string;
  value?: string;
}

export function ChartHeader({ title, caption, value }: ChartHeaderProps) {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {value !== undefined && <Text variant="figure">{value}</Text>}
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
