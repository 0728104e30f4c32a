import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { JournalNote } from '@/lib/model';
import { normalizeSearchText } from '@/lib/searchText';

import type { Db } from './database';
import { journalNotes } from './schema';

const { searchText, ...noteColumns } = getTableColumns(journalNotes);
const NO_LIMIT = -1;

export async function findJournalNote(db: Db, noteId: string): Promise<JournalNote | null> {
  const isMatch = eq(journalNotes.id, noteId);
  return (await db.select(noteColumns).from(journalNotes).where(isMatch).get()) ?? null;
}

/** Newest first. */
export function listJournalNotes(
  db: Db,
  batchId: string,
  limit = NO_LIMIT,
): Promise<JournalNote[]> {
  return db
    .select(noteColumns)
    .from(journalNotes)
    .where(eq(journalNotes.batchId, batchId))
    .orderBy(desc(journalNotes.writtenAt), sql`rowid desc`)
    .limit(limit);
}

export async function upsertJournalNote(db: Db, note: JournalNote): Promise<void> {
  const row = { ...note, searchText: normalizeSearchText(note.text) };
  await db
    .insert(journalNotes)
    .values(row)
    .onConflictDoUpdate({ target: journalNotes.id, set: row });
}

export async function deleteJournalNoteRow(db: Db, noteId: string): Promise<void> {
  await db.delete(journalNotes).where(eq(journalNotes.id, noteId));
}
