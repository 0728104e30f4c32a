import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md },
});
