import { useStore } from 'zustand';

import { useApp } from '../useApp';

export function useIsLocked(): boolean {
  return useStore(useApp().lockStore, (state) => state.isLocked);
}
