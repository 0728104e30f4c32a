import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';

/** What a screen shows in place of a query that has not succeeded. */
export function QueryStatus({ query }: { query: Pick<UseQueryResult, 'isError'> }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  if (!query.isError) return <LoadingState label={t('common.loading')} />;

  function retryFailedQueries() {
    void queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
  }

  return (
    <ErrorState
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
      retryLabel={t('common.retry')}
      onRetry={retryFailedQueries}
    />
  );
}
