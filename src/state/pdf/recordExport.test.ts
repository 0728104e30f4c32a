import { createRecordGraphics } from '@/components/record/recordGraphics';
import { PlanRequiredError } from '@/lib/errors';
import { EMPTY_RECIPE } from '@/lib/recipeInput';

import { printRecord, shareRecord } from './recordExport';
import { findRecordSource } from './recordQueries';
import { createBatchFixture, createBatchInput } from '../../../tests/support/fixtures';
import { createTestApp } from '../../../tests/support/testDevice';
import { createBatch } from '../batches/batchWrites';
import { saveJournalNote } from '../journal/journalWrites';
import { saveAdjustment } from '../readings/adjustmentWrites';
import { deleteRecipe, saveRecipe } from '../recipes/recipeWrites';

/** Resolves to the request that the printer received. */
async function printBatch(app, batchId: string) {
  const source = await app.database.read((db) => findRecordSource(db, batchId));
  await printRecord(app, source, createRecordGraphics(source.batch, {}));
  return app.services.pdf.lastRequest;
}

it('refuses to print on the free plan', async () => {
  const { app, device } = await createTestApp();
  const batch = await createBatchFixture(app);

  await expect(printBatch(app, batch.id)).rejects.toThrow(PlanRequiredError);
  expect(device.pdf.lastRequest).toBeNull();
});

it("prints on the region's paper, in the units of the settings", async () => {
  const { app } = await createTestApp({
    plan: 'pro',
    locale: { regionCode: 'US' },
    settings: { weightUnit: 'lb_oz' },
  });
  const batch = await createBatchFixture(app, { initialWeightG: 907 });

  expect(await printBatch(app, batch.id)).toMatchObject({
    paper: { name: 'letter' },
    html: expect.stringContaining('2 lb 0 oz'),
  });
});

it('prints the linked recipe until it is deleted', async () => {
  const { app } = await createTestApp({ plan: 'pro' });
  const recipe = await saveRecipe(app, { ...EMPTY_RECIPE, name: 'House tomme' });
  const batch = await createBatch(app, createBatchInput(), {
    recipeId: recipe.id,
    defaultReminders: [],
  });
  expect((await printBatch(app, batch.id)).html).toContain('House tomme');

  await deleteRecipe(app, recipe.id);
  expect((await printBatch(app, batch.id)).html).not.toMatch(/House tomme|Recipe/);
});

it('prints the journal notes, oldest first', async () => {
  const { app } = await createTestApp({ plan: 'pro' });
  const { id } = await createBatchFixture(app);
  await saveJournalNote(app, id, { writtenAt: '2026-12-20T09:00:00.000Z', text: 'Brushed off' });
  await saveJournalNote(app, id, { writtenAt: '2026-12-10T09:00:00.000Z', text: 'Blue spot' });

  expect((await printBatch(app, id)).html).toMatch(
    /10 Dec 2026, 09:00[^]*Blue spot[^]*Brushed off/,
  );
});

it('prints a coating with the loss that it leaves unchanged', async () => {
  const { app } = await createTestApp({ plan: 'pro' });
  const { id } = await createBatchFixture(app, { initialWeightG: 2100, targetLossPct: 30 });
  await saveAdjustment(app, id, {
    type: 'coating',
    takenAt: '2026-12-20T09:00:00.000Z',
    weightBeforeG: 1700,
    weightAfterG: 1850,
    note: 'Lard',
  });

  expect((await printBatch(app, id)).html).toMatch(/Coating added.*1,700 g.*1,850 g.*19\.0%.*Lard/);
});

it('opens no share sheet while the app is locked', async () => {
  const { app, device } = await createTestApp({ plan: 'pro' });
  app.lockStore.setState({ isLocked: true });
  await shareRecord(app, 'file:///records/Coppa.pdf');

  expect(device.pdf.sharedUris).toEqual([]);
});
