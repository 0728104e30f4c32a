import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Card, type CardTone } from './Card';
import { Text } from './Text';

const TEXT_COLORS: Record<CardTone, { title: ColorName; message: ColorName }> = {
  surface: { title: 'text', message: 'textSecondary' },
  primary: { title: 'onPrimary', message: 'onPrimarySecondary' },
  charcuterie: { title: 'onPrimary', message: 'onPrimarySecondary' },
  paid: { title: 'onPaid', message: 'onPaid' },
};

interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  tone?: CardTone;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration,
  tone = 'surface',
  children,
}: EmptyStateProps) {
  return (
    <Card tone={tone} style={styles.card}>
      {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={tone === 'surface' ? 'heading' : 'title'}
          color={TEXT_COLORS[tone].title}
          align="center"
        >
          {title}
        </Text>
        <Text variant="detail" color={TEXT_COLORS[tone].message} align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter },
  illustration: { alignItems: 'center', paddingTop: spacing.xs },
  texts: { gap: 6 },
  actions: { gap: spacing.md },
});
