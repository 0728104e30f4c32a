import { useLocalSearchParams } from 'expo-router';

import { BatchDetailScreen } from '@/components/batchDetail/BatchDetailScreen';

export default function BatchDetailRoute() {
  return <BatchDetailScreen {...useLocalSearchParams<{ batchId: string; tab?: string }>()} />;
}
