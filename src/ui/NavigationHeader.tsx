import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnscaledWidth } from '@/hooks/useTextScale';
import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { PINNED_TEXT_SCALES, TextScaleLimit } from './TextScaleLimit';

/** The unscaled window width that the buttons take, and that each character of a large title takes. */
const BUTTONS_WIDTH = 152;
const LARGE_CHARACTER_WIDTH = 14.5;

interface NavigationHeaderProps {
  title: string;
  backLabel: string;
  onBack: () => void;
  trailing?: ReactNode;
}

export function NavigationHeader({ title, backLabel, onBack, trailing }: NavigationHeaderProps) {
  const fitsLargeTitle = BUTTONS_WIDTH + title.length * LARGE_CHARACTER_WIDTH <= useUnscaledWidth();
  return (
    <TextScaleLimit maxScale={PINNED_TEXT_SCALES.header}>
      <View style={styles.header}>
        <IconButton icon={ArrowLeft} label={backLabel} onPress={onBack} />
        <Text
          role="heading"
          variant={fitsLargeTitle ? 'title' : 'heading'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </View>
    </TextScaleLimit>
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
  title: { flex: 1 },
});
