import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '@/components/paywall/PaywallScreen';

export default function PaywallRoute() {
  return <PaywallScreen params={useLocalSearchParams()} />;
}
