import { useLocalSearchParams } from 'expo-router';

import { DeleteBatchSheet } from '@/components/batchDetail/DeleteBatchSheet';

export default function DeleteBatchRoute() {
  return <DeleteBatchSheet {...useLocalSearchParams<{ batchId: string }>()} />;
}
