import { findJournalNote, listJournalNotes } from '@/db/journalNotes';
import { listBatchCompletions } from '@/db/reminderCompletions';
import { listStageEvents } from '@/db/stageEvents';
import { listAdjustments } from '@/db/weightAdjustments';
import { type JournalFilter, mergeJournal } from '@/lib/journal';

import { useBatchEntrySnapshot } from '../batches/batchQueries';
import { usePagedQuery } from '../queries';

export function useJournal(batchId: string, filter: JournalFilter, isEnabled: boolean) {
  return usePagedQuery(
    ['journal', batchId, filter],
    async (db, limit) => {
      const entries = mergeJournal({
        notes: filter === 'stages' ? [] : await listJournalNotes(db, batchId, limit),
        stageEvents: filter === 'notes' ? [] : await listStageEvents(db, batchId),
        completions: filter === 'all' ? await listBatchCompletions(db, batchId, limit) : [],
        adjustments: filter === 'all' ? await listAdjustments(db, [batchId]) : [],
      });
      return entries.slice(0, limit);
    },
    isEnabled,
  );
}

export function useJournalNoteSnapshot(batchId: string, noteId: string | undefined) {
  return useBatchEntrySnapshot(batchId, noteId, findJournalNote);
}
