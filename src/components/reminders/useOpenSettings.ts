import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

/** Opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { t } = useTranslation();
  const app = useApp();
  return () =>
    void openSettings().catch(() => showToast(app, { message: t('common.errors.linkFailed') }));
}
