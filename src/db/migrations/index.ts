import initialSchema from './0000_initial.sql';

/** Append only: `PRAGMA user_version` holds the number of entries that a database has applied. */
export const MIGRATIONS: readonly string[] = [initialSchema];
