import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

/** The bottom padding that lets a list scroll clear of the button at its largest size. */
export const FAB_CLEARANCE = 104;

export function Fab({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors, targetSize } = useTheme();
  const size = targetSize + spacing.lg;
  return (
    <PressableSurface
      aria-label={label}
      elevation="button"
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors.primary, borderColor: colors.ink },
      ]}
    >
      <Icon icon={Plus} color="onPrimary" size={26} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
  },
});
