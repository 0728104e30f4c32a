import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

interface FinishedSectionToggleProps {
  batchCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function FinishedSectionToggle({
  batchCount,
  isExpanded,
  onToggle,
}: FinishedSectionToggleProps) {
  const { t } = useTranslation();
  const { targetSize } = useTheme();
  return (
    <PressableSurface
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={[styles.toggle, { minHeight: targetSize }]}
    >
      <Text variant="heading">{t('batches.finishedSection', { count: batchCount })}</Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
