import type { SqlConnection } from '@/lib/sqlConnection';

import { runSqlTransaction } from './transaction';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} is newer than the supported ${supportedVersion}`);
  }
}

/** Applies every pending migration in one transaction, and leaves WAL and foreign keys on. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }

  if (storedVersion < migrations.length) {
    // With foreign keys on, the DROP TABLE of a table rebuild would cascade to the child rows.
    await connection.execute('PRAGMA foreign_keys = OFF');
    await runSqlTransaction(connection, async () => {
      for (const migration of migrations.slice(storedVersion)) await connection.execute(migration);
      const violations = await connection.query('PRAGMA foreign_key_check');
      if (violations.length > 0) {
        throw new Error(`foreign_key_check reported ${violations.length} rows after migrating`);
      }
      await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
}
