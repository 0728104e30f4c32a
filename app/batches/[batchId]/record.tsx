import { useLocalSearchParams } from 'expo-router';

import { RecordScreen } from '@/components/record/RecordScreen';

export default function BatchRecordRoute() {
  return <RecordScreen {...useLocalSearchParams<{ batchId: string }>()} />;
}
