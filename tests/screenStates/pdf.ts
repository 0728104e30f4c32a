import type { ScreenState } from './screenState';

export const pdfStates: ScreenState[] = [];
