import type { ReactNode } from 'react';

import { NarrowLayoutContext } from '@/hooks/useIsLayoutNarrow';
import { useUnscaledWidth } from '@/hooks/useTextScale';

/** Below this unscaled window width, a nine-letter word beside an illustration breaks in two. */
const MIN_REGULAR_WIDTH = 240;

/** Subscribes to the window once for a screen or sheet, so that its list rows need not. */
export function NarrowLayoutProvider({ children }: { children: ReactNode }) {
  const isNarrow = useUnscaledWidth() < MIN_REGULAR_WIDTH;
  return <NarrowLayoutContext value={isNarrow}>{children}</NarrowLayoutContext>;
}
