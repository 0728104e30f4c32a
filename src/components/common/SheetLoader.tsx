import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';

import { QueryStatus } from './QueryStatus';
import { RouteSheet } from './RouteSheet';

interface SheetLoaderProps<Data> {
  title: string;
  /** Null data means that the record has been deleted. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders a sheet once its record has loaded, so that it slides in with its final height. */
export function SheetLoader<Data>({ title, query, children }: SheetLoaderProps<Data>) {
  const { t } = useTranslation();
  if (query.isPending) return null;
  if (query.data) return children(query.data);
  return (
    <RouteSheet title={title}>
      {query.isError ? (
        <QueryStatus query={query} />
      ) : (
        <EmptyState
          title={t('common.errors.missingTitle')}
          message={t('common.errors.missingMessage')}
          illustration={<IllustrationTile subject="cheese" variant="finished" size={72} />}
        />
      )}
    </RouteSheet>
  );
}
