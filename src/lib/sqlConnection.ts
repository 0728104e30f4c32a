export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes access to it. */
export interface SqlConnection {
  /** Runs any number of statements without parameters. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
