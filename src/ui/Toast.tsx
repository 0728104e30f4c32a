import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { animations } from './animations';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

/** Covers the whole title of a ScreenHeader, which a shorter toast would cut through. */
const HEADER_COVER_HEIGHT = 70;

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called when the message is pressed, and before the action runs. */
  onDismiss: () => void;
  /** Leaves the Back button of a NavigationHeader uncovered. */
  isBelowHeader?: boolean;
}

export function Toast({ message, action, onDismiss, isBelowHeader = false }: ToastProps) {
  const { colors, targetSize, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const minHeight = isBelowHeader ? targetSize + spacing.sm : HEADER_COVER_HEIGHT * textScale;
  useAnnouncement(message);

  return (
    <Animated.View
      style={[
        styles.toast,
        animations.fadeIn,
        {
          top: insets.top + spacing.sm + (isBelowHeader ? targetSize + spacing.md : 0),
          backgroundColor: colors.toast,
        },
      ]}
    >
      <PressableSurface
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={[styles.cell, styles.message, { minHeight }]}
      >
        <Text role="status" variant="detailStrong" color="paper">
          {message}
        </Text>
      </PressableSurface>
      {action && (
        <PressableSurface
          aria-label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.cell}
        >
          <Text variant="detailStrong" color="primary">
            {action.label}
          </Text>
        </PressableSurface>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    zIndex: 10,
    flexDirection: 'row',
    borderRadius: radii.button,
  },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
