import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

export function NotFoundScreen({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={title ?? t('common.errors.unknownRouteTitle')}
      message={message ?? t('common.errors.unknownRouteMessage')}
      actionLabel={t('common.errors.goToBatches')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
