import type { BatchDetail } from '@/lib/batchSummary';
export function CurvesTab(_props: { batch: BatchDetail }) {
  return null;
}
