import { useCallback, useRef } from 'react';

import { PlanRequiredError } from '@/lib/errors';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { openPaywall } from './navigation';
import { getWriteErrorMessage } from './writeErrors';

/**
 * Runs a write that has no form. A second tap during the write is ignored, a plan limit opens the
 * paywall, and any other failure shows a toast.
 */
export function useAction(): (action: () => Promise<unknown>) => Promise<void> {
  const app = useApp();
  const isRunning = useRef(false);
  return useCallback(
    async (action) => {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        await action();
      } catch (error) {
        if (error instanceof PlanRequiredError) openPaywall(error.feature);
        else showToast(app, { message: getWriteErrorMessage(error) });
      } finally {
        isRunning.current = false;
      }
    },
    [app],
  );
}
