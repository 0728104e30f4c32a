import { readdirSync } from 'node:fs';

import { migrateDatabase, NewerSchemaError } from './migrate';
import { MIGRATIONS } from './migrations';
import { createBatchFixture, createReadingFixture } from '../../tests/support/fixtures';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { createTestApp } from '../../tests/support/testDevice';

async function createPopulatedDatabase() {
  const { app, testDatabase } = await createTestApp();
  const batch = await createBatchFixture(app);
  await createReadingFixture(app, batch.id, { weightG: 900 });
  return testDatabase;
}

/** The statements that drizzle-kit generates for a change that SQLite cannot make in place. */
function createBatchesRebuild(testDatabase) {
  const [{ sql }] = testDatabase.runSql(`select sql from sqlite_master where name = 'batches'`);
  return `PRAGMA foreign_keys=OFF;
    ${sql.replace('`batches`', '`__new_batches`')};
    INSERT INTO __new_batches SELECT * FROM batches;
    DROP TABLE batches;
    ALTER TABLE __new_batches RENAME TO batches;
    PRAGMA foreign_keys=ON;`;
}

it('bundles every generated migration file', () => {
  const fileNames = readdirSync(`${__dirname}/migrations`).filter((name) => name.endsWith('.sql'));

  expect(MIGRATIONS).toHaveLength(fileNames.length);
});

it('leaves foreign keys on', async () => {
  const testDatabase = createTestDatabase();

  await migrateDatabase(testDatabase.connection, MIGRATIONS);

  expect(testDatabase.runSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('turns on the write-ahead log', async () => {
  const testDatabase = createTestDatabase();

  await migrateDatabase(testDatabase.connection, MIGRATIONS);

  expect(testDatabase.runSql('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
});

it('keeps the child rows when a migration rebuilds the parent table', async () => {
  const testDatabase = await createPopulatedDatabase();
  const expectedTables = testDatabase.dumpTables();

  await migrateDatabase(testDatabase.connection, [
    ...MIGRATIONS,
    createBatchesRebuild(testDatabase),
  ]);

  expect(testDatabase.dumpTables()).toEqual(expectedTables);
});

it.each([
  ['fails halfway', 'DELETE FROM readings; SELECT * FROM missingTable', /no such table/],
  ['leaves orphan rows', 'DELETE FROM batches', /foreign_key_check/],
])('rolls back a migration that %s', async (_description, migration, expectedError) => {
  const testDatabase = await createPopulatedDatabase();
  const expectedTables = testDatabase.dumpTables();

  await expect(
    migrateDatabase(testDatabase.connection, [...MIGRATIONS, migration]),
  ).rejects.toThrow(expectedError);

  expect(testDatabase.dumpTables()).toEqual(expectedTables);
  expect(testDatabase.runSql('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

it('only reads the version of a database that a newer release wrote', async () => {
  const testDatabase = createTestDatabase();
  testDatabase.runSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(testDatabase.connection, MIGRATIONS)).rejects.toThrow(
    NewerSchemaError,
  );

  expect(testDatabase.statements).toEqual(['PRAGMA user_version']);
});
