import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/useIsLayoutNarrow';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

import { Field } from './Field';
import { FIELD_PADDING, getFieldBoxStyle } from './fieldStyles';
import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface FieldButtonProps {
  label: string;
  value: string;
  icon?: IconComponent;
  actionLabel?: string;
  error?: string;
  hint?: string;
  isLabelHidden?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
}

export function FieldButton({
  label,
  value,
  icon,
  actionLabel,
  error,
  hint,
  isLabelHidden,
  isExpanded,
  onPress,
}: FieldButtonProps) {
  const theme = useTheme();
  const isNarrow = useIsLayoutNarrow();
  return (
    <Field label={label} error={error} hint={hint} isLabelHidden={isLabelHidden}>
      <PressableSurface
        aria-label={`${label}, ${value}`}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={[
          getFieldBoxStyle(theme, { isInvalid: Boolean(error), isFocused: isExpanded }),
          styles.box,
        ]}
      >
        {icon && !isNarrow && <Icon icon={icon} />}
        <Text variant="detailStrong" style={styles.value}>
          {value}
        </Text>
        {actionLabel && !isNarrow ? (
          <Text variant="captionStrong" color="accent">
            {actionLabel}
          </Text>
        ) : (
          <Icon icon={ChevronDown} color="textSecondary" />
        )}
      </PressableSurface>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 10, paddingHorizontal: FIELD_PADDING, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
