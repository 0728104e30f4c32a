import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { BillingOutcome } from '@/state/billing/purchases';
import { Banner } from '@/ui/Banner';

/** A completed purchase has no banner: the paywall closes, and a toast confirms it. */
export function OutcomeBanner({ outcome }: { outcome: BillingOutcome | null }) {
  const { t } = useTranslation();
  if (outcome === null || outcome === 'purchased') return null;
  const message = t(`paywall.outcomes.${outcome}`);
  if (outcome === 'failed' || outcome === 'restoreFailed') {
    return <Banner tone="error" icon={CircleAlert} message={message} />;
  }
  return <Banner icon={outcome === 'pending' ? Hourglass : Info} message={message} />;
}
