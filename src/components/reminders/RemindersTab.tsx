import { StyleSheet, View } from 'react-native';

import type { BatchDetail } from '@/lib/batchSummary';
import { useBatchRules } from '@/state/reminders/reminderQueries';
import { spacing } from '@/theme';

import { CompletionHistory } from './CompletionHistory';
import { NoRemindersCard } from './NoRemindersCard';
import { PermissionBanner } from './PermissionBanner';
import { RuleCard } from './RuleCard';
import { QueryStatus } from '../common/QueryStatus';

export function RemindersTab({ batch }: { batch: BatchDetail }) {
  const query = useBatchRules(batch.id);
  if (!query.isSuccess) return <QueryStatus query={query} />;

  return (
    <View>
      <PermissionBanner />
      <View style={styles.cards}>
        {query.data.length === 0 && <NoRemindersCard batch={batch} />}
        {query.data.map((rule) => (
          <RuleCard key={rule.id} rule={rule} />
        ))}
        <CompletionHistory batchId={batch.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.lg } });
