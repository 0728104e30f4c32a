import { sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { batches, recipes } from '@/db/schema';
import { MAX_NAME_LENGTH } from '@/lib/limits';

const SUFFIX = ' from the Wednesday make with the whole Whitmore family at home';
const NO_BREAK_SPACE = '\u00A0';

/** Each name keeps its beginning, so that a test still finds it. */
export async function extendNames(db: Db, style: 'spaced' | 'unbroken'): Promise<void> {
  const separator = style === 'spaced' ? ' ' : NO_BREAK_SPACE;
  for (const table of [batches, recipes]) {
    const name = sql`substr(replace(${table.name} || ${SUFFIX}, ' ', ${separator}), 1, ${MAX_NAME_LENGTH})`;
    await db.update(table).set({ name });
  }
}
