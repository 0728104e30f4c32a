import { useLocalSearchParams } from 'expo-router';

import { AdjustmentSheet } from '@/components/adjustments/AdjustmentSheet';

export default function AdjustmentRoute() {
  return (
    <AdjustmentSheet {...useLocalSearchParams<{ batchId: string; adjustmentId?: string }>()} />
  );
}
