import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBatchSnapshot } from '@/state/batches/batchQueries';
import { deleteBatch } from '@/state/batches/batchWrites';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useCloseRoute } from '../common/navigation';
import { RouteSheet } from '../common/RouteSheet';
import { SheetLoader } from '../common/SheetLoader';
import { useAction } from '../common/useAction';

export function DeleteBatchSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const app = useApp();
  const runAction = useAction();
  const closeRoute = useCloseRoute();

  async function deleteAndLeave() {
    await deleteBatch(app, batchId);
    showToast(app, { message: t('batches.delete.deleted') });
    router.dismissTo('/');
  }

  return (
    <SheetLoader title={t('batches.delete.title')} query={useBatchSnapshot(batchId)}>
      {(batch) => (
        <RouteSheet
          eyebrow={batch.name}
          title={t('batches.delete.title')}
          footer={
            <>
              <Button
                variant="danger"
                label={t('batches.delete.confirm')}
                onPress={() => void runAction(deleteAndLeave)}
              />
              <Button variant="secondary" label={t('batches.delete.keep')} onPress={closeRoute} />
            </>
          }
        >
          <Text color="textSecondary">{t('batches.delete.message')}</Text>
        </RouteSheet>
      )}
    </SheetLoader>
  );
}
