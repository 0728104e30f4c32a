import type { BatchDetail } from '@/lib/batchSummary';
export function RemindersTab(_props: { batch: BatchDetail }) {
  return null;
}
