import { useLocalSearchParams } from 'expo-router';

import { ReadingSheet } from '@/components/readings/ReadingSheet';

export default function ReadingRoute() {
  return <ReadingSheet {...useLocalSearchParams<{ batchId: string; readingId?: string }>()} />;
}
