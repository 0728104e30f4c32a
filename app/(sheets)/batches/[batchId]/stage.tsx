import { useLocalSearchParams } from 'expo-router';

import { StageMoveSheet } from '@/components/batchDetail/StageMoveSheet';

export default function StageMoveRoute() {
  return <StageMoveSheet {...useLocalSearchParams<{ batchId: string }>()} />;
}
