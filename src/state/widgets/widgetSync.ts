import { listWidgetBatches } from '@/db/widgetBatches';
import { isPaidPlan } from '@/lib/plan';
import { createSerialTask } from '@/lib/serialTask';
import { createWidgetSnapshot } from '@/lib/widgetSnapshot';

import type { AppContext } from '../appContext';
import { subscribeToAppStatus } from '../appStatus';
import { getFormatter } from '../settings';
import { subscribeToWrites } from '../writes';

async function publishSnapshot(app: AppContext): Promise<void> {
  const { clock, widgets } = app.services;
  const isPaid = isPaidPlan(app.settingsStore.getState().entitlement);
  const batches = isPaid ? await app.database.read(listWidgetBatches) : [];
  const formatter = getFormatter(app);
  await widgets.publish(createWidgetSnapshot({ batches, isPaid, formatter, now: clock.now() }));
}

/** Keeps the widgets equal to the log. Returns the function that stops it. */
export function startWidgetSync(app: AppContext): () => void {
  const runPublication = createSerialTask(() => publishSnapshot(app));

  // After a failure the widgets keep their last snapshot until the next change or foreground.
  function requestPublication() {
    runPublication().then(
      () => app.widgetSyncStore.setState({ hasFailure: false }),
      () => app.widgetSyncStore.setState({ hasFailure: true }),
    );
  }

  requestPublication();
  const unsubscribeFunctions = [
    subscribeToWrites(app, ['batches', 'readings', 'reminders'], requestPublication),
    app.settingsStore.subscribe(requestPublication),
    // The time zone may have changed in the background.
    subscribeToAppStatus('active', requestPublication),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
