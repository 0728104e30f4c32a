import { useLocalSearchParams } from 'expo-router';

import { BatchMenuSheet } from '@/components/batchDetail/BatchMenuSheet';

export default function BatchMenuRoute() {
  return <BatchMenuSheet {...useLocalSearchParams<{ batchId: string }>()} />;
}
