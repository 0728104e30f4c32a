import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading } from '@/lib/model';
import { formatConditions } from '@/lib/recordText';
import { useFormatter } from '@/state/settings';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';
import { SwipeRow } from '@/ui/SwipeRow';

import { deleteReadingWithUndo } from './deleteReadingWithUndo';
import { MeasureRowContent } from './MeasureRowContent';
import { getBatchPath } from '../common/navigation';
import { useAction } from '../common/useAction';

interface ReadingRowProps {
  reading: Reading;
  lossPct: number | null;
}

export const ReadingRow = memo(function ReadingRow({ reading, lossPct }: ReadingRowProps) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const runAction = useAction();

  function handleEdit() {
    router.navigate(getBatchPath(reading.batchId, 'reading', { readingId: reading.id }));
  }

  function handleDelete() {
    void runAction(async () => showToast(app, await deleteReadingWithUndo(app, reading)));
  }

  return (
    <SwipeRow
      recordKey={reading.id}
      actions={[
        { label: t('common.edit'), icon: Pencil, onPress: handleEdit },
        { label: t('common.delete'), icon: Trash, tone: 'danger', onPress: handleDelete },
      ]}
    >
      <MeasureRowContent
        takenAt={reading.takenAt}
        details={formatConditions(reading, formatter)}
        note={reading.note}
        weightG={reading.weightG}
        lossPct={lossPct}
        onPress={handleEdit}
        accessibilityHint={t('readings.edit')}
        accessibilityActions={[{ name: 'delete', label: t('readings.delete') }]}
        onAccessibilityAction={handleDelete}
      />
    </SwipeRow>
  );
});
