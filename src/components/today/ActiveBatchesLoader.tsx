import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';

import { RouteSheet } from '../common/RouteSheet';
import { SheetLoader } from '../common/SheetLoader';

interface ActiveBatchesLoaderProps {
  title: string;
  query: UseQueryResult<string[]>;
  children: (batchIds: string[]) => ReactNode;
}

/** Renders a sheet that needs at least one active batch. A link can open it without any. */
export function ActiveBatchesLoader({ title, query, children }: ActiveBatchesLoaderProps) {
  const { t } = useTranslation();
  if (query.data?.length === 0) {
    return (
      <RouteSheet title={title}>
        <EmptyState
          title={t('today.noActiveTitle')}
          message={t('today.noActiveMessage')}
          illustration={<IllustrationTile subject="cheese" variant="prep" size={72} />}
        />
      </RouteSheet>
    );
  }
  return (
    <SheetLoader title={title} query={query}>
      {children}
    </SheetLoader>
  );
}
