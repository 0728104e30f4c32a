import { countBatches, deleteBatchRow } from './batches';
import { createBatchFixture } from '../../tests/support/fixtures';
import { createTestApp } from '../../tests/support/testDevice';

it('hides the rows of an open transaction from a concurrent read', async () => {
  const { app } = await createTestApp();
  const batch = await createBatchFixture(app);

  const transaction = app.database.runTransaction(async (db) => {
    await deleteBatchRow(db, batch.id);
    throw new Error('Rolled back');
  });
  const counts = app.database.read(countBatches);

  await expect(transaction).rejects.toThrow('Rolled back');
  expect((await counts).active).toBe(1);
});

it.each([
  [`update batches set stage = 'eaten'`, 'stage_enum'],
  [`update batches set targetLossPct = 71`, 'targetLossPct_range'],
  [`update batches set name = ''`, 'name_length'],
  [
    `insert into readings select 'r', id, 't', 1, null, 120, null, null, '' from batches`,
    'humidityPct_range',
  ],
  [
    `insert into readings select 'r', id, 't', 1, null, null, null, null, '' from batches`,
    'has_measure',
  ],
  [`insert into readings values ('r', 'unknown', 't', 1, null, 50, null, null, '')`, 'FOREIGN KEY'],
])('refuses "%s" by the constraint %s', async (statement, constraintName) => {
  const { app, testDatabase } = await createTestApp();
  await createBatchFixture(app);

  expect(() => testDatabase.runSql(statement)).toThrow(constraintName);
});
