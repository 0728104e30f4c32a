import { useLocalSearchParams } from 'expo-router';

import { TastingSheet } from '@/components/journal/TastingSheet';

export default function TastingRoute() {
  return <TastingSheet {...useLocalSearchParams<{ batchId: string }>()} />;
}
