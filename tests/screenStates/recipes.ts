import type { ScreenState } from './screenState';

export const recipesStates: ScreenState[] = [];
