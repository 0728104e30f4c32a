import { type SQL, sql } from 'drizzle-orm';

/**
 * `rows` as a table that SQL can select from: `value ->> 'name'` is the field `name` of a row. It
 * takes one parameter at any size, so a write to 1,000 batches is one statement.
 */
export function selectJsonRows(rows: readonly object[]): SQL {
  return sql`json_each(${JSON.stringify(rows)})`;
}
