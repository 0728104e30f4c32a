import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBatchSnapshot } from '@/state/batches/batchQueries';
import { deleteBatch } from '@/state/batches/batchWrites';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { ConfirmDeleteSheet } from '../common/ConfirmDeleteSheet';
import { SheetLoader } from '../common/SheetLoader';

export function DeleteBatchSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const app = useApp();

  async function deleteAndLeave() {
    await deleteBatch(app, batchId);
    showToast(app, { message: t('batches.delete.deleted') });
    router.dismissAll();
  }

  return (
    <SheetLoader title={t('batches.delete.title')} query={useBatchSnapshot(batchId)}>
      {(batch) => (
        <ConfirmDeleteSheet
          recordName={batch.name}
          title={t('batches.delete.title')}
          message={t('batches.delete.message')}
          confirmLabel={t('batches.delete.confirm')}
          onDelete={deleteAndLeave}
        />
      )}
    </SheetLoader>
  );
}
