import { useLocalSearchParams } from 'expo-router';

import { NewBatchSheet } from '@/components/batches/NewBatchSheet';

export default function NewBatchRoute() {
  return <NewBatchSheet {...useLocalSearchParams<{ recipeId?: string; fromBatchId?: string }>()} />;
}
