import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTaskName } from '@/lib/reminderText';
import { useNow } from '@/state/minute';
import { useBatchCompletions } from '@/state/reminders/reminderQueries';
import { useFormatter } from '@/state/settings';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { TASK_ICONS } from './taskIcons';
import { QueryStatus } from '../common/QueryStatus';

export function CompletionHistory({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { query, hasMore, loadMore } = useBatchCompletions(batchId);
  if (query.isError) return <QueryStatus query={query} />;
  if (!query.data?.length) return null;

  return (
    <View>
      <SectionHeader title={t('reminders.tab.history')} />
      <Card padded={false}>
        {query.data.map((completion, index) => (
          <Fragment key={completion.id}>
            {index > 0 && <Divider isInset />}
            <ListRow
              icon={TASK_ICONS[completion.task]}
              title={getTaskName(completion)}
              subtitle={formatter.formatDayAndTime(completion.completedAt, now)}
            />
          </Fragment>
        ))}
        {hasMore && (
          <>
            <Divider isInset />
            <Button variant="link" label={t('reminders.tab.showMore')} onPress={loadMore} />
          </>
        )}
      </Card>
    </View>
  );
}
