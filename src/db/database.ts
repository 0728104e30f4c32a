import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/lib/sqlConnection';

import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { runSqlTransaction } from './transaction';

/** The query builder. It is valid only inside `read` or `runTransaction`, which must not nest. */
export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch' | 'query'>;

export interface Database {
  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Moves the write-ahead log into the main file, which the system backup then holds whole. */
  checkpoint(): Promise<void>;
}

/** Migrates the database behind `connection`. On failure the file is left as it was. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection, MIGRATIONS);

  const db = drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    // For `get`, the proxy driver expects the first row, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  // Reads take the mutex too: on one connection they would otherwise see uncommitted rows.
  const mutex = new Mutex();

  return {
    read: (work) => mutex.runExclusive(() => work(db)),
    runTransaction: (work) =>
      mutex.runExclusive(() => runSqlTransaction(connection, () => work(db))),
    checkpoint: () =>
      mutex.runExclusive(() => connection.execute('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
