import { useLocalSearchParams } from 'expo-router';

import { CompareSheet } from '@/components/curves/CompareSheet';

export default function CompareRoute() {
  return <CompareSheet {...useLocalSearchParams<{ batchId: string }>()} />;
}
