import { keepPreviousData, type QueryClient, type QueryKey, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useId, useState } from 'react';

import type { Db } from '@/db/database';

import { useApp } from './useApp';
import { LIVE_QUERY_KEY } from './writes';

const PAGE_SIZE = 12;

interface LiveQueryOptions {
  /** Keeps the previous result on screen while that of a changed key loads. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

function refetchOutdatedQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { queryKey: [LIVE_QUERY_KEY], type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/**
 * A query that follows every write. On a covered screen it waits until the screen has focus again,
 * so the cost of a write does not grow with the screens that are mounted.
 */
export function useLiveQuery<Data>(
  key: QueryKey,
  read: (db: Db) => Promise<Data>,
  { keepsPreviousData = false, isEnabled = true }: LiveQueryOptions = {},
) {
  const { database, queryClient } = useApp();
  // Read on demand: useIsFocused would render the whole screen again at each navigation.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetchOutdatedQueries(queryClient)),
    [navigation, queryClient],
  );
  return useQuery<Data>({
    queryKey: [LIVE_QUERY_KEY, ...key],
    queryFn: () => database.read(read),
    enabled: (query) => isEnabled && (navigation.isFocused() || query.state.data === undefined),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    // A key that holds a time, a limit or a search text is not used again.
    gcTime: keepsPreviousData ? 0 : undefined,
  });
}

/** Reads once per mount, for the initial values of a form. Later writes do not change it. */
export function useSnapshotQuery<Data>(key: QueryKey, read: (db: Db) => Promise<Data>) {
  const { database } = useApp();
  return useQuery<Data>({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: () => database.read(read),
    gcTime: 0,
  });
}

/** A live query of the first `limit` rows. `loadMore` doubles the limit. */
export function usePagedQuery<Row>(
  key: QueryKey,
  read: (db: Db, limit: number) => Promise<Row[]>,
  isEnabled = true,
) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery([...key, limit], (db) => read(db, limit), {
    keepsPreviousData: true,
    isEnabled,
  });
  const navigation = useNavigation();
  const hasMore = (query.data?.length ?? 0) >= limit;
  return {
    query,
    limit,
    hasMore,
    loadMore: () => {
      // A covered list can have no height, and then always reports that its end is reached.
      if (hasMore && navigation.isFocused()) setLimit(limit * 2);
    },
  };
}
