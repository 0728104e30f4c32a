import { LegalScreen } from '@/components/paywall/LegalScreen';

export default function TermsRoute() {
  return <LegalScreen page="terms" />;
}
