import type { ScreenState } from './screenState';

export const todayStates: ScreenState[] = [];
