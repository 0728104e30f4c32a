import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/lib/sqlConnection';

export const MAX_PREPARED_STATEMENT_COUNT = 64;

export async function connectSqlite(fileName: string): Promise<SqlConnection> {
  // Android opens the database again when it recreates the activity. A cached connection would be
  // shared with the earlier JavaScript object, whose garbage collection destroys it.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  // Least recently used first. Preparing a list's query takes longer than running it.
  const preparedStatements = new Map<string, SQLiteStatement>();

  async function finalizeStatement(statement: string) {
    const preparedStatement = preparedStatements.get(statement);
    preparedStatements.delete(statement);
    await preparedStatement?.finalizeAsync();
  }

  async function prepareStatement(statement: string): Promise<SQLiteStatement> {
    const preparedStatement =
      preparedStatements.get(statement) ?? (await database.prepareAsync(statement));
    preparedStatements.delete(statement);
    preparedStatements.set(statement, preparedStatement);
    const [oldestStatement = statement] = preparedStatements.keys();
    if (preparedStatements.size > MAX_PREPARED_STATEMENT_COUNT) {
      await finalizeStatement(oldestStatement);
    }
    return preparedStatement;
  }

  return {
    execute: (statements) => database.execAsync(statements),
    // Rows as arrays: row objects would merge the equally named columns of a join.
    async query(statement, parameters = []) {
      const preparedStatement = await prepareStatement(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },
    async close() {
      for (const statement of [...preparedStatements.keys()]) await finalizeStatement(statement);
      await database.closeAsync();
    },
  };
}
