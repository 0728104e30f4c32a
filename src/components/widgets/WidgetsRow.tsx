import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { useIsPaidPlan } from '@/state/plan';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';

export function WidgetsRow() {
  const { t } = useTranslation();
  const isPaid = useIsPaidPlan();
  return (
    <ListRow
      icon={LayoutGrid}
      title={t('widgets.title')}
      subtitle={t('widgets.settingHint')}
      trailing={isPaid ? undefined : <Badge label={t('common.pro')} tone="paid" />}
      onPress={() => router.navigate('/widgets')}
    />
  );
}
