import { LegalScreen } from '@/components/paywall/LegalScreen';

export default function PrivacyRoute() {
  return <LegalScreen page="privacy" />;
}
