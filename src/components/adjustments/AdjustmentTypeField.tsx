import Package from 'lucide-react-native/icons/package';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { ADJUSTMENT_TYPES, type AdjustmentType } from '@/lib/model';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

export const ADJUSTMENT_ICONS = { cut: Scissors, coating: Package };

interface AdjustmentTypeFieldProps {
  value: AdjustmentType;
  onChange: (value: AdjustmentType) => void;
}

export function AdjustmentTypeField({ value, onChange }: AdjustmentTypeFieldProps) {
  const { t } = useTranslation();
  const { colors, targetSize } = useTheme();
  return (
    <Field label={t('adjustments.typeLabel')} hint={t(`adjustments.hints.${value}`)}>
      <View role="radiogroup" aria-label={t('adjustments.typeLabel')} style={styles.options}>
        {ADJUSTMENT_TYPES.map((type) => {
          const isSelected = type === value;
          const contentColor = isSelected ? 'onPrimary' : 'text';
          return (
            <PressableSurface
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[
                styles.option,
                {
                  minHeight: targetSize + spacing.sm,
                  backgroundColor: isSelected ? colors.primary : colors.surface,
                  borderColor: isSelected ? colors.outline : colors.divider,
                },
              ]}
            >
              <Icon icon={ADJUSTMENT_ICONS[type]} color={contentColor} />
              <Text variant="detailStrong" color={contentColor} style={styles.label}>
                {t(`adjustments.types.${type}`)}
              </Text>
            </PressableSurface>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.field,
    borderWidth: OUTLINE_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
