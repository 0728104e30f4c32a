import type { ScreenState } from './screenState';

export const paywallStates: ScreenState[] = [];
