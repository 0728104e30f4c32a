import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/useIsLayoutNarrow';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  icon?: IconComponent;
  trailing?: ReactNode;
  /** Renders `trailing` beside the pressable area, because pressables must not be nested. */
  isTrailingInteractive?: boolean;
  onPress?: () => void;
  tone?: 'danger';
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  icon,
  trailing,
  isTrailingInteractive = false,
  onPress,
  tone,
  accessibilityLabel,
}: ListRowProps) {
  const { targetSize } = useTheme();
  const isNarrow = useIsLayoutNarrow();
  const color = tone === 'danger' ? 'error' : 'text';
  const rowStyle = [styles.row, { minHeight: targetSize + spacing.md }];
  const content = (
    <>
      {!isNarrow && leading}
      {!isNarrow && icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="detailStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={leading ? 'detail' : 'caption'} color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={rowStyle}>
        {content}
        {trailing}
      </View>
    );
  }

  if (isTrailingInteractive) {
    return (
      <View style={styles.splitRow}>
        <PressableSurface
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={[rowStyle, styles.splitContent]}
        >
          {content}
        </PressableSurface>
        {trailing}
      </View>
    );
  }

  return (
    <PressableSurface aria-label={accessibilityLabel} onPress={() => onPress()} style={rowStyle}>
      {content}
      {trailing ?? <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  splitRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  splitContent: { flex: 1, paddingRight: spacing.sm },
});
