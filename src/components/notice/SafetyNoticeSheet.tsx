import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';

import { SafetyNoticeContent } from './SafetyNoticeContent';
import { useCloseRoute } from '../common/navigation';
import { RouteSheet } from '../common/RouteSheet';

export function SafetyNoticeSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  return (
    <RouteSheet
      title={t('settings.notice.title')}
      footer={<Button label={t('settings.notice.accept')} onPress={closeRoute} />}
    >
      <SafetyNoticeContent />
    </RouteSheet>
  );
}
