import type { ScreenState } from './screenState';

export const lockStates: ScreenState[] = [];
