import type { ReactNode } from 'react';

import { useIsPaidPlan } from '@/state/plan';

/** The one check in front of paid content. A purchase replaces `preview` with `children`. */
export function PaidGate({ preview, children }: { preview: ReactNode; children: ReactNode }) {
  return useIsPaidPlan() ? children : preview;
}
