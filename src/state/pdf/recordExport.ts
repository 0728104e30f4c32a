import { createBatchRecord } from '@/lib/record/batchRecord';
import { getRecordFileName } from '@/lib/record/fileName';
import { getPaper } from '@/lib/record/paper';
import { type RecordGraphics, renderRecordHtml } from '@/lib/record/recordHtml';
import type { RecordSource } from '@/lib/record/recordModel';

import type { AppContext } from '../appContext';
import { requirePaidPlan } from '../plan';
import { getFormatter } from '../settings';

export class SharingUnavailableError extends Error {
  constructor() {
    super('isSharingAvailable returned false');
  }
}

/** Resolves to the URI of the PDF. `source` is that of the preview, so the charts match the rows. */
export async function printRecord(
  app: AppContext,
  source: RecordSource,
  graphics: RecordGraphics,
): Promise<string> {
  requirePaidPlan(app, 'pdf');
  const { pdf, clock, locale } = app.services;
  if (!(await pdf.isSharingAvailable())) throw new SharingUnavailableError();

  const now = clock.now();
  const paper = getPaper(locale.regionCode);
  const record = createBatchRecord(source, getFormatter(app), now);
  return pdf.printToFile({
    html: renderRecordHtml(record, paper, graphics),
    paper,
    fileName: getRecordFileName(source.batch.name, now),
  });
}

/** Does nothing when the app has locked during printing: the share sheet would cover the lock. */
export async function shareRecord(app: AppContext, fileUri: string): Promise<void> {
  if (!app.lockStore.getState().isLocked) await app.services.pdf.shareFile(fileUri);
}
