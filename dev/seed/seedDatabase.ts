import { openDatabase } from '@/db/database';
import { insertSettings } from '@/db/settings';
import type { SqlConnection } from '@/lib/sqlConnection';

import type { Scenario } from '../scenario';
import { insertLargeData } from './largeData';
import { extendNames } from './longNames';
import { insertSampleData } from './sampleData';

async function dropAllTables(connection: SqlConnection): Promise<void> {
  const tables = await connection.query(`select name from sqlite_master where type = 'table'`);
  const dropStatements = tables.map(([tableName]) => `drop table "${tableName}";`).join('');
  await connection.execute(`PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0`);
}

export async function seedDatabase(
  connection: SqlConnection,
  scenario: Scenario,
  now: Date,
): Promise<void> {
  await dropAllTables(connection);
  if (scenario.scenario === 'empty') return;

  const database = await openDatabase(connection);
  await database.runTransaction(async (db) => {
    await insertSettings(db, {
      tempUnit: 'C',
      weightUnit: 'g',
      appLockEnabled: false,
      calendarId: null,
      disclaimerAcceptedAt: now.toISOString(),
    });
    if (scenario.scenario === 'sample') await insertSampleData(db, now);
    else await insertLargeData(db, scenario, now);
    if (scenario.longNames) await extendNames(db, scenario.longNames);
  });
  await database.checkpoint();
}
