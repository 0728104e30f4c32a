import type { ViewStyle } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const FIELD_PADDING = 14;

/** The box that TextField, FieldButton and PickerField share. */
export function getFieldBoxStyle(
  { colors, targetSize }: Theme,
  { isInvalid, isFocused = false }: { isInvalid: boolean; isFocused?: boolean },
): ViewStyle {
  const validBorderColor = isFocused ? colors.text : colors.fieldBorder;
  const borderColor = isInvalid ? colors.error : validBorderColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: targetSize + spacing.sm,
    backgroundColor: colors.surface,
    borderColor,
    borderRadius: radii.field,
    borderWidth: 1,
    // A spread shadow thickens the border without moving the content.
    boxShadow: isInvalid || isFocused ? `0px 0px 0px 1px ${borderColor}` : undefined,
  };
}
