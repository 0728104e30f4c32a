import { useTranslation } from 'react-i18next';

import { UpgradeCard } from '../paywall/UpgradeCard';

export function CurvesUpgradeCard() {
  const { t } = useTranslation();
  return (
    <UpgradeCard
      feature="curves"
      title={t('curves.preview.title')}
      message={t('curves.preview.message')}
    />
  );
}
