import { getBatch } from '@/db/batches';
import { deleteJournalNoteRow, upsertJournalNote } from '@/db/journalNotes';
import { parseInput } from '@/lib/errors';
import { createJournalNoteSchema, type JournalNoteInput } from '@/lib/journal';
import type { JournalNote } from '@/lib/model';

import type { AppContext } from '../appContext';
import { getEntryRules } from '../readings/entryRules';
import { commitWrite } from '../writes';

/** Adds a note, or replaces `storedNote`. */
export function saveJournalNote(
  app: AppContext,
  batchId: string,
  input: JournalNoteInput,
  storedNote: JournalNote | null = null,
): Promise<JournalNote> {
  return commitWrite(app, ['journal'], async (db) => {
    const rules = await getEntryRules(app, db, batchId, storedNote?.writtenAt);
    const id = storedNote?.id ?? app.services.createId();
    const note = { ...parseInput(createJournalNoteSchema(rules), input), id, batchId };
    await upsertJournalNote(db, note);
    return note;
  });
}

export function deleteJournalNote(app: AppContext, noteId: string): Promise<void> {
  return commitWrite(app, ['journal'], (db) => deleteJournalNoteRow(db, noteId));
}

export function restoreJournalNote(app: AppContext, note: JournalNote): Promise<void> {
  return commitWrite(app, ['journal'], async (db) => {
    await getBatch(db, note.batchId);
    await upsertJournalNote(db, note);
  });
}
