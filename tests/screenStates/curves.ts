import type { ScreenState } from './screenState';

export const curvesStates: ScreenState[] = [];
