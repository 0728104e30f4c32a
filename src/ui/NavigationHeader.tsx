import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 18;

interface NavigationHeaderProps {
  title: string;
  backLabel: string;
  onBack: () => void;
  trailing?: ReactNode;
}

export function NavigationHeader({ title, backLabel, onBack, trailing }: NavigationHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} label={backLabel} onPress={onBack} />
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, minWidth: 0 },
});
