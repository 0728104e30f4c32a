import { listWidgetBatches } from '@/db/widgetBatches';

import { useLiveQuery } from '../queries';

export function useWidgetBatches() {
  return useLiveQuery(['widgetBatches'], listWidgetBatches);
}
