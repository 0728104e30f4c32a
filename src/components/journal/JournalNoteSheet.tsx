import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchSummary } from '@/lib/batchSummary';
import { createJournalNoteSchema, type JournalNoteInput } from '@/lib/journal';
import type { JournalNote } from '@/lib/model';
import { useJournalNoteSnapshot } from '@/state/journal/journalQueries';
import {
  deleteJournalNote,
  restoreJournalNote,
  saveJournalNote,
} from '@/state/journal/journalWrites';
import { useFormatter } from '@/state/settings';
import { useApp } from '@/state/useApp';

import { SheetLoader } from '../common/SheetLoader';
import { DeleteButton } from '../forms/DeleteButton';
import { FormDateField } from '../forms/FormDateField';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

function JournalNoteForm({ batch, note }: { batch: BatchSummary; note: JournalNote | null }) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const finishSheet = useFinishSheet();
  const [openedAt] = useState(() => app.services.clock.now().toISOString());
  const rules = { formatter, startedAt: batch.startedAt, storedTime: note?.writtenAt };
  const { form, saveState } = useSaveForm<JournalNoteInput, JournalNoteInput>({
    defaultValues: { writtenAt: note?.writtenAt ?? openedAt, text: note?.text ?? '' },
    createSchema: (now) => createJournalNoteSchema({ ...rules, now }),
    async save(input) {
      await saveJournalNote(app, batch.id, input, note);
      finishSheet({ message: t('journal.saved') });
    },
  });

  async function deleteAndClose(storedNote: JournalNote) {
    await deleteJournalNote(app, storedNote.id);
    finishSheet({ message: t('journal.deleted'), undo: () => restoreJournalNote(app, storedNote) });
  }

  return (
    <FormSheet
      eyebrow={batch.name}
      title={t(note ? 'journal.edit' : 'journal.add')}
      saveLabel={t('journal.save')}
      saveState={saveState}
    >
      <FormDateField
        isLabelHidden
        control={form.control}
        name="writtenAt"
        mode="datetime"
        label={t('common.dateAndTime')}
      />
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('journal.note')}
        placeholder={t('journal.notePlaceholder')}
      />
      {note && <DeleteButton label={t('journal.delete')} onDelete={() => deleteAndClose(note)} />}
    </FormSheet>
  );
}

export function JournalNoteSheet({ batchId, noteId }: { batchId: string; noteId?: string }) {
  const { t } = useTranslation();
  return (
    <SheetLoader title={t('journal.note')} query={useJournalNoteSnapshot(batchId, noteId)}>
      {({ batch, entry }) => <JournalNoteForm batch={batch} note={entry} />}
    </SheetLoader>
  );
}
