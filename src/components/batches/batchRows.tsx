import type { BatchSummary } from '@/lib/batchSummary';
import { spacing } from '@/theme';

import { BatchCard } from './BatchCard';
import type { Row } from '../common/RowList';

export function createBatchRow(batch: BatchSummary): Row {
  return { key: batch.id, type: 'batch', element: <BatchCard batch={batch} />, gap: spacing.lg };
}
