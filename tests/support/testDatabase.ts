import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/lib/sqlConnection';

let sqlite;
const openDatabases = [];

export async function loadSqlite() {
  sqlite = await initSqlJs();
}

export function closeTestDatabases() {
  for (const database of openDatabases.splice(0)) database.close();
}

/** Real SQLite in memory. It outlives its connections, as a file outlives a launch. */
export function createTestDatabase() {
  const database = new sqlite.Database();
  openDatabases.push(database);
  /** Every statement that the app has sent, oldest first. */
  const statements: string[] = [];
  let shouldFail = (_statement: string) => false;

  function recordStatement(statement: string) {
    statements.push(statement);
    if (shouldFail(statement)) throw new Error(`Injected failure of: ${statement}`);
  }

  const connection: SqlConnection = {
    async execute(statement) {
      recordStatement(statement);
      database.exec(statement);
    },
    async query(statement, parameters = []) {
      recordStatement(statement);
      return database.exec(statement, parameters)[0]?.values ?? [];
    },
    async close() {},
  };

  /** Runs SQL beside the app, and returns its rows as objects. */
  function runSql(statement: string, parameters?: unknown[]) {
    const [{ columns = [], values = [] } = {}] = database.exec(statement, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
  }

  function listRows(tableName: string) {
    return runSql(`select * from "${tableName}" order by rowid`);
  }

  return {
    connection,
    statements,
    runSql,
    listRows,
    /** The rows of every table, by table name. */
    dumpTables() {
      const tables = runSql(`select name from sqlite_master where type = 'table' order by name`);
      return Object.fromEntries(tables.map(({ name }) => [name, listRows(name)]));
    },
    /** Makes matching statements reject, until `clearFailure`. */
    failStatements(match: RegExp | ((statement: string) => boolean)) {
      shouldFail = typeof match === 'function' ? match : (statement) => match.test(statement);
    },
    clearFailure() {
      shouldFail = () => false;
    },
  };
}
