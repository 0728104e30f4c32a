import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';

import { useOpenWithinBatchLimit } from '../batches/useOpenWithinBatchLimit';

export function NoBatchesCard() {
  const { t } = useTranslation();
  const openWithinBatchLimit = useOpenWithinBatchLimit();
  return (
    <EmptyState
      tone="primary"
      title={t('today.noBatchesTitle')}
      message={t('today.noBatchesMessage')}
      illustration={<IllustrationTile subject="cheese" variant="prep" shape="circle" size={120} />}
    >
      <Button
        variant="ink"
        label={t('batches.start')}
        onPress={() => openWithinBatchLimit('/batches/new')}
      />
    </EmptyState>
  );
}
