import { useTranslation } from 'react-i18next';

import type { Batch } from '@/lib/model';
import { type TastingInput, tastingSchema } from '@/lib/stageInput';
import { useBatchSnapshot } from '@/state/batches/batchQueries';
import { updateTasting } from '@/state/batches/batchWrites';
import { useApp } from '@/state/useApp';

import { TastingFields } from './TastingFields';
import { SheetLoader } from '../common/SheetLoader';
import { FormSheet } from '../forms/FormSheet';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

function TastingForm({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const app = useApp();
  const finishSheet = useFinishSheet();
  const { form, saveState } = useSaveForm<TastingInput, TastingInput>({
    defaultValues: { rating: batch.rating, tastingNote: batch.tastingNote },
    createSchema: () => tastingSchema,
    async save(input) {
      await updateTasting(app, batch.id, input);
      finishSheet({ message: t('common.changesSaved') });
    },
  });
  return (
    <FormSheet
      eyebrow={batch.name}
      title={t('journal.tasting.title')}
      saveLabel={t('common.saveChanges')}
      saveState={saveState}
    >
      <TastingFields control={form.control} ratingName="rating" noteName="tastingNote" />
    </FormSheet>
  );
}

export function TastingSheet({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  return (
    <SheetLoader title={t('journal.tasting.title')} query={useBatchSnapshot(batchId)}>
      {(batch) => <TastingForm batch={batch} />}
    </SheetLoader>
  );
}
