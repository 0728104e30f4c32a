import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  preserveLabelCase?: boolean;
  /** For a control that carries the label as its accessible name and needs no visible one. */
  isLabelHidden?: boolean;
  children: ReactNode;
  ref?: Ref<View>;
}

export function Field({
  label,
  error,
  hint,
  preserveLabelCase,
  isLabelHidden,
  children,
  ref,
}: FieldProps) {
  useAnnouncement(error);
  return (
    <View ref={ref} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" preserveCase={preserveLabelCase}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="captionStrong" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
