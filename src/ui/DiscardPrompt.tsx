import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { Button } from './Button';
import { FieldRow } from './FieldRow';
import { Text } from './Text';

export interface DiscardPromptTexts {
  title: string;
  message: string;
  keepLabel: string;
  discardLabel: string;
}

interface DiscardPromptProps extends DiscardPromptTexts {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardPrompt({
  title,
  message,
  keepLabel,
  discardLabel,
  onKeep,
  onDiscard,
}: DiscardPromptProps) {
  useAnnouncement(`${title} ${message}`);
  return (
    <View role="alertdialog" aria-label={title} style={styles.prompt}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
      <FieldRow>
        <Button label={discardLabel} variant="secondary" onPress={onDiscard} />
        <Button label={keepLabel} onPress={onKeep} />
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.lg, paddingTop: spacing.sm },
  texts: { gap: spacing.xs },
});
