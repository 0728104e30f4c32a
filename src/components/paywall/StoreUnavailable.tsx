import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

export function StoreUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const title = t('paywall.unavailable.title');
  useAnnouncement(title);
  return (
    <>
      <View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {t('paywall.unavailable.text')}
        </Text>
      </View>
      <Button variant="paid" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
