import { saveJournalNote } from '@/state/journal/journalWrites';

import { listActiveAndSoonestBatches, searchBatches } from './batchSummaries';
import { insertLargeData } from '../../dev/seed/largeData';
import { createBatchFixture, createReadingFixture, loadBatch } from '../../tests/support/fixtures';
import { createTestApp } from '../../tests/support/testDevice';

describe('the latest weight', () => {
  async function createBackDatedBatch() {
    const { app } = await createTestApp();
    const { id } = await createBatchFixture(app, { initialWeightG: 1000 });
    await createReadingFixture(app, id, { weightG: 800, takenAt: '2027-01-10T12:00:00.000Z' });
    await createReadingFixture(app, id, { weightG: 900, takenAt: '2027-01-05T12:00:00.000Z' });
    return { app, id };
  }

  it('is the one with the latest takenAt, not the one entered last', async () => {
    const { app, id } = await createBackDatedBatch();

    expect((await loadBatch(app, id)).weightStatus.lossPct).toBe(20);
  });

  it('is the one entered last among equal times', async () => {
    const { app, id } = await createBackDatedBatch();

    await createReadingFixture(app, id, { weightG: 790, takenAt: '2027-01-10T12:00:00.000Z' });

    expect((await loadBatch(app, id)).weightStatus.lossPct).toBe(21);
  });

  it('skips a later reading without a weight', async () => {
    const { app, id } = await createBackDatedBatch();

    await createReadingFixture(app, id, { humidityPct: 80 });

    expect((await loadBatch(app, id)).weightStatus.lossPct).toBe(20);
  });
});

describe('a page of active batches', () => {
  async function listPageStatements() {
    const { app, testDatabase } = await createTestApp();
    await app.database.runTransaction((db) =>
      insertLargeData(db, { batchCount: 40, readingCount: 10 }, new Date()),
    );
    testDatabase.runSql(
      `update reminderRules set nextAt = '2026-12-01' where batchId = 'batch-40'`,
    );
    testDatabase.statements.length = 0;
    const batches = await app.database.read((db) => listActiveAndSoonestBatches(db, 12));
    return { ...testDatabase, batches };
  }

  it('ends with the batch that has the soonest task', async () => {
    const { batches } = await listPageStatements();

    expect(batches.slice(-2).map(({ id }) => id)).toEqual(['batch-12', 'batch-40']);
  });

  it('takes 2 queries', async () => {
    expect((await listPageStatements()).statements).toHaveLength(2);
  });

  it('scans no table without an index', async () => {
    const { statements, runSql } = await listPageStatements();

    const steps = runSql(`explain query plan ${statements[0]}`).map(({ detail }) => detail);

    expect(steps.filter((step) => /^SCAN \w+$/.test(step))).toEqual([]);
  });
});

describe('searchBatches', () => {
  const MARKUP_NAME = '<b>Brie</b> & "Co" / 100%_🧀';

  async function searchNames(query: string, kind = null) {
    const { app } = await createTestApp({ plan: 'pro' });
    await createBatchFixture(app, { name: 'Comté', stage: 'finished' });
    await createBatchFixture(app, { name: MARKUP_NAME });
    const coppa = await createBatchFixture(app, {
      name: 'Coppa',
      kind: 'charcuterie',
      notes: 'From Søren’s pig, with FENNEL',
    });
    await saveJournalNote(app, coppa.id, {
      writtenAt: new Date().toISOString(),
      text: 'Blue spot',
    });
    const batches = await app.database.read((db) => searchBatches(db, { query, kind }, 10));
    return batches.map(({ name }) => name);
  }

  it.each([
    ['comte', ['Comté']],
    ['  COMTÉ ', ['Comté']],
    ['fennel coppa', ['Coppa']],
    ["soren's", ['Coppa']],
    ['blue spot', ['Coppa']],
    ['%', [MARKUP_NAME]],
    ['_', [MARKUP_NAME]],
    [MARKUP_NAME, [MARKUP_NAME]],
    ['stilton', []],
  ])('finds for "%s" the batches %j', async (query, expectedNames) => {
    expect(await searchNames(query)).toEqual(expectedNames);
  });

  it('filters by kind', async () => {
    expect(await searchNames('co', 'charcuterie')).toEqual(['Coppa']);
  });
});
