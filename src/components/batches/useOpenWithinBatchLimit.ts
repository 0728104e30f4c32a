import { router } from 'expo-router';

import { checkBatchCapacity } from '@/state/plan';
import { useApp } from '@/state/useApp';

import { openPaywall } from '../common/navigation';
import { useAction } from '../common/useAction';

/**
 * Opens a form that would add an active batch, or the paywall when the free plan is full. The use
 * case behind the form enforces the limit; this saves filling in a form that it would refuse.
 */
export function useOpenWithinBatchLimit(): (path: string) => void {
  const app = useApp();
  const runAction = useAction();
  return (path) =>
    void runAction(async () => {
      if (await checkBatchCapacity(app)) router.navigate(path);
      else openPaywall('batches', path);
    });
}
