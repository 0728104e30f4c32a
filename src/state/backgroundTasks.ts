import type { AppContext } from './appContext';
import { subscribeToAppStatus } from './appStatus';
import { startEntitlementSync } from './billing/entitlementSync';
import { startMinuteTimer } from './minute';
import { startReminderSync } from './reminders/reminderSync';
import { startWidgetSync } from './widgets/widgetSync';

function startCheckpoints({ database }: AppContext): () => void {
  // A failed checkpoint loses nothing: the rows stay in the write-ahead log.
  return subscribeToAppStatus(
    'background',
    () => void database.checkpoint().catch(() => undefined),
  );
}

/** Starts the work that runs beside the screens. Returns the function that stops it. */
export function startBackgroundTasks(app: AppContext): () => void {
  const stopFunctions = [
    startMinuteTimer,
    startCheckpoints,
    startEntitlementSync,
    startReminderSync,
    startWidgetSync,
  ].map((startTask) => startTask(app));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
