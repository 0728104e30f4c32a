import type { ScreenState } from './screenState';

export const widgetsStates: ScreenState[] = [];
