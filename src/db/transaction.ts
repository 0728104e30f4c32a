import type { SqlConnection } from '@/lib/sqlConnection';

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
