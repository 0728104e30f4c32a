import { useLocalSearchParams } from 'expo-router';

import { JournalNoteSheet } from '@/components/journal/JournalNoteSheet';

export default function JournalNoteRoute() {
  return <JournalNoteSheet {...useLocalSearchParams<{ batchId: string; noteId?: string }>()} />;
}
