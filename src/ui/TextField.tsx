import { type ReactNode, type Ref, useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FocusedFieldContext } from '@/hooks/useFocusedFieldScroll';
import { useIsContentHidden } from '@/hooks/useIsContentHidden';
import { useUnscaledWidth } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { FIELD_PADDING, getFieldBoxStyle } from './fieldStyles';
import { Text } from './Text';
import { getMaxFontScale, getTextStyle } from './textStyles';

const TEXT_VARIANTS = { text: 'body', figure: 'figure', hero: 'figureLarge' } as const;
/** Below this unscaled window width, `trailing` would cover the typed value. */
const MIN_INLINE_TRAILING_WIDTH = 320;

export interface TextFieldProps
  extends Omit<TextInputProps, 'children'>, Omit<FieldProps, 'children' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  variant?: keyof typeof TEXT_VARIANTS;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  preserveLabelCase,
  isLabelHidden,
  suffix,
  leading,
  trailing,
  variant = 'text',
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const isHidden = useIsContentHidden();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const textVariant = TEXT_VARIANTS[variant];
  // lineHeight is left out because it shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(textVariant, theme.textScale);
  const isInvalid = Boolean(error);
  const hasInlineSuffix = variant === 'hero' && Boolean(suffix && inputProps.value) && !leading;
  const isTrailingInline = useUnscaledWidth() >= MIN_INLINE_TRAILING_WIDTH;

  return (
    <Field
      ref={fieldRef}
      label={label}
      error={error}
      hint={hint}
      preserveLabelCase={preserveLabelCase}
      isLabelHidden={isLabelHidden}
    >
      <View style={getFieldBoxStyle(theme, { isInvalid, isFocused })}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <View style={styles.inputArea}>
          <TextInput
            aria-label={label}
            aria-invalid={isInvalid}
            accessibilityHint={error ?? hint}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={getMaxFontScale(textVariant, theme)}
            placeholderTextColor={theme.colors.textSecondary}
            cursorColor={theme.colors.accent}
            {...inputProps}
            autoFocus={autoFocus && !isHidden}
            onFocus={(event) => {
              setIsFocused(true);
              setFocusedField(fieldRef.current);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              setFocusedField(null);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { fontFamily, fontSize, color: theme.colors.text },
              variant === 'hero' && styles.hero,
              inputProps.multiline && styles.multiline,
              Boolean(leading) && styles.afterLeading,
              Boolean(suffix || trailing) && styles.beforeTrailing,
              hasInlineSuffix && styles.beforeInlineSuffix,
              style,
            ]}
          />
          {hasInlineSuffix && (
            <View style={styles.inlineSuffix}>
              {/* An invisible copy of the value moves the suffix to the end of the typed text. */}
              <Text aria-hidden variant={textVariant} numberOfLines={1} style={styles.valueCopy}>
                {inputProps.value}
              </Text>
              <Text color="textSecondary">{suffix}</Text>
            </View>
          )}
        </View>
        {suffix && !hasInlineSuffix ? (
          <Text variant="detail" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing && isTrailingInline ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isTrailingInline ? null : trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  inputArea: { flex: 1, alignSelf: 'stretch' },
  input: {
    flexGrow: 1,
    minWidth: 0,
    paddingLeft: FIELD_PADDING,
    paddingRight: FIELD_PADDING,
    paddingVertical: spacing.sm,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hero: { minHeight: 72 },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  afterLeading: { paddingLeft: spacing.xs },
  beforeTrailing: { paddingRight: spacing.xs },
  leading: { minWidth: 40, alignItems: 'center', paddingLeft: spacing.xs },
  suffix: { paddingRight: spacing.md },
  beforeInlineSuffix: { paddingRight: spacing.xl },
  inlineSuffix: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    bottom: 0,
    left: FIELD_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  valueCopy: { flexShrink: 1, letterSpacing: 0, opacity: 0 },
  trailing: { paddingRight: spacing.sm },
});
