import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/lib/sqlConnection';

export async function connectSqlite(fileName: string): Promise<SqlConnection> {
  // Android opens the database again when it recreates the activity. A cached connection would be
  // shared with the earlier JavaScript object, whose garbage collection destroys it.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    execute: (statements) => database.execAsync(statements),
    // Rows as arrays: row objects would merge the equally named columns of a join.
    async query(statement, parameters = []) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
