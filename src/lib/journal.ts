import { z } from 'zod';

import { t } from '@/i18n';

import { createEntryTimeSchema, type EntryRules, noteSchema } from './fieldSchemas';
import type {
  IsoDateTime,
  JournalNote,
  StageEvent,
  ReminderCompletion,
  WeightAdjustment,
} from './model';

export const JOURNAL_FILTERS = ['all', 'notes', 'stages'] as const;
export type JournalFilter = (typeof JOURNAL_FILTERS)[number];

export type JournalEntry = { at: IsoDateTime } & (
  | { type: 'note'; record: JournalNote }
  | { type: 'completion'; record: ReminderCompletion }
  | { type: 'adjustment'; record: WeightAdjustment }
  | { type: 'stage'; record: StageEvent }
);

interface JournalRecords {
  notes: JournalNote[];
  completions: ReminderCompletion[];
  adjustments: WeightAdjustment[];
  /** In the order of the moves. */
  stageEvents: StageEvent[];
}

/** One timeline, newest first. */
export function mergeJournal(records: JournalRecords): JournalEntry[] {
  const entries: JournalEntry[] = [
    ...records.notes.map((record) => ({ type: 'note' as const, at: record.writtenAt, record })),
    ...records.completions.map((record) => ({
      type: 'completion' as const,
      at: record.completedAt,
      record,
    })),
    ...records.adjustments.map((record) => ({
      type: 'adjustment' as const,
      at: record.takenAt,
      record,
    })),
    ...records.stageEvents
      .map((record) => ({ type: 'stage' as const, at: record.at, record }))
      .reverse(),
  ];
  return entries.sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

export type JournalNoteInput = Pick<JournalNote, 'writtenAt' | 'text'>;

export function createJournalNoteSchema(rules: EntryRules) {
  return z.object({
    writtenAt: createEntryTimeSchema(rules),
    text: noteSchema.min(1, t('validation.noteRequired')),
  });
}
