import { useLocalSearchParams } from 'expo-router';

import { EditBatchSheet } from '@/components/batches/EditBatchSheet';

export default function EditBatchRoute() {
  return <EditBatchSheet {...useLocalSearchParams<{ batchId: string }>()} />;
}
