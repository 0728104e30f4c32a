import initialSchema from './0000_initial.sql';

/** Append only: `PRAGMA user_version` counts how many of these a database has run. */
export const MIGRATIONS: readonly string[] = [initialSchema];
