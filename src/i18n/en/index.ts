import { adjustments } from './adjustments';
import { batches } from './batches';
import { common } from './common';
import { curves } from './curves';
import { journal } from './journal';
import { lock } from './lock';
import { paywall } from './paywall';
import { pdf } from './pdf';
import { readings } from './readings';
import { recipes } from './recipes';
import { reminders } from './reminders';
import { settings } from './settings';
import { today } from './today';
import { validation } from './validation';
import { widgets } from './widgets';

export const en = {
  adjustments,
  batches,
  common,
  curves,
  journal,
  lock,
  paywall,
  pdf,
  readings,
  recipes,
  reminders,
  settings,
  today,
  validation,
  widgets,
} as const;
