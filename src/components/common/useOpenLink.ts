import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

/** Opens a page in the phone's browser. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const app = useApp();
  return (url) =>
    void openURL(url).catch(() => showToast(app, { message: t('common.errors.linkFailed') }));
}
