import type { ScreenState } from './screenState';

export const remindersStates: ScreenState[] = [];
