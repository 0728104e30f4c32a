import { useTranslation } from 'react-i18next';

import { useNow } from '@/state/minute';
import { usePendingTaskCount } from '@/state/today/todayQueries';

export function useTodayBadge() {
  const { t } = useTranslation();
  const badgeCount = usePendingTaskCount(useNow()).data ?? 0;
  return {
    badgeCount,
    accessibilityLabel: badgeCount > 0 ? t('today.tabLabel', { count: badgeCount }) : undefined,
  };
}
