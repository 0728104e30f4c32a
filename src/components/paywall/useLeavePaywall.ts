import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useHaptics } from '@/hooks/useHaptics';
import { isHigherEntitlement } from '@/lib/billing';
import { useSetting } from '@/state/settings';

import { useCloseRoute } from '../common/navigation';

/**
 * Returns the function that continues to `nextPath` or to the screen below. The hook also calls it
 * when the plan rises, whether by a purchase, a restore or the approval of a pending purchase.
 */
export function useLeavePaywall(nextPath: string | undefined): () => void {
  const closeRoute = useCloseRoute();
  const isFocused = useIsFocused();
  const { playSuccess } = useHaptics();
  const entitlement = useSetting('entitlement');

  // The plan can lapse while the paywall is open, and buying it again must count as a rise.
  const [lowestEntitlement, setLowestEntitlement] = useState(entitlement);
  if (isHigherEntitlement(lowestEntitlement, entitlement)) setLowestEntitlement(entitlement);
  const hasUpgraded = isHigherEntitlement(entitlement, lowestEntitlement);

  function leavePaywall() {
    if (nextPath) router.replace(nextPath);
    else closeRoute();
  }

  const handleUpgrade = useEffectEvent(() => {
    playSuccess();
    leavePaywall();
  });

  useEffect(() => {
    if (hasUpgraded && isFocused) handleUpgrade();
  }, [hasUpgraded, isFocused]);

  return leavePaywall;
}
