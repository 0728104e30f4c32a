import { createContext, use } from 'react';

export const ContentHiddenContext = createContext(false);

/** True for components that the app lock covers. They must not announce, take focus or pop up. */
export function useIsContentHidden(): boolean {
  return use(ContentHiddenContext);
}
