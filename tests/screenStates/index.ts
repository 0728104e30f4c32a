import { appStates } from './app';
import { batchesStates } from './batches';
import { curvesStates } from './curves';
import { lockStates } from './lock';
import { paywallStates } from './paywall';
import { pdfStates } from './pdf';
import { recipesStates } from './recipes';
import { remindersStates } from './reminders';
import { todayStates } from './today';
import { widgetsStates } from './widgets';

export const SCREEN_STATES = [
  ...batchesStates,
  ...remindersStates,
  ...todayStates,
  ...curvesStates,
  ...recipesStates,
  ...paywallStates,
  ...pdfStates,
  ...lockStates,
  ...widgetsStates,
  ...appStates,
];
