import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Screen } from '@/ui/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          tone="primary"
          title={title}
          message={message}
          illustration={
            <IllustrationTile subject="cheese" variant="finished" shape="circle" size={120} />
          }
        >
          <Button variant="ink" label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
