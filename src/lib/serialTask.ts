import { Mutex } from 'async-mutex';

/**
 * Wraps `task` so that runs never overlap. Requests that arrive during a run share one further
 * run, and each returned promise settles with a run that started after its request.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
