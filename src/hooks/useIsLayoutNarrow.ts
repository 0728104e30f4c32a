import { createContext, use } from 'react';

export const NarrowLayoutContext = createContext(false);

/** True when large text leaves a row no width for an illustration or a second column. */
export function useIsLayoutNarrow(): boolean {
  return use(NarrowLayoutContext);
}
