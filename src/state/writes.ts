import type { Db } from '@/db/database';

import type { AppContext } from './appContext';
import { refreshMinute } from './minute';

/** The first element of the key of every query that a write invalidates. */
export const LIVE_QUERY_KEY = 'live';

/** What a write changed. `readings` includes weight adjustments. */
export type WriteTopic = 'batches' | 'readings' | 'journal' | 'reminders' | 'recipes';

export type WriteListener = (topics: WriteTopic[]) => void;

/**
 * Runs `work` in one transaction. After the commit it refreshes the queries on screen and tells
 * the listeners that update notifications, calendar and widgets, without waiting for either.
 */
export async function commitWrite<Result>(
  app: AppContext,
  topics: WriteTopic[],
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const result = await app.database.runTransaction(work);
  refreshMinute(app);
  refreshQueries(app);
  for (const listener of app.writeListeners) listener(topics);
  return result;
}

function refreshQueries({ queryClient }: AppContext): void {
  const queryKey = [LIVE_QUERY_KEY];
  // A closed screen loads again when it opens, so it never starts from outdated rows.
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ queryKey });
}

/** Calls `listener` after each write with one of `topics`. Returns the unsubscribe function. */
export function subscribeToWrites(
  app: AppContext,
  topics: WriteTopic[],
  listener: () => void,
): () => void {
  const filteredListener: WriteListener = (writtenTopics) => {
    if (writtenTopics.some((topic) => topics.includes(topic))) listener();
  };
  app.writeListeners.add(filteredListener);
  return () => void app.writeListeners.delete(filteredListener);
}
