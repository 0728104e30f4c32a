import { t } from '@/i18n';
import type { Reading } from '@/lib/model';
import type { AppContext } from '@/state/appContext';
import { deleteReading, restoreReading } from '@/state/readings/readingWrites';
import type { ToastRequest } from '@/state/toast';

export async function deleteReadingWithUndo(
  app: AppContext,
  reading: Reading,
): Promise<ToastRequest> {
  await deleteReading(app, reading.id);
  return { message: t('readings.deleted'), undo: () => restoreReading(app, reading) };
}
