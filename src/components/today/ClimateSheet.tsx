import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type ClimateFormValues,
  type ClimateInput,
  createClimateFormSchema,
  getInitialClimateSelection,
} from '@/lib/climateInput';
import { useFormatter, useSetting } from '@/state/settings';
import { useActiveBatchIdsSnapshot } from '@/state/today/todayQueries';
import { logClimate, undoClimate } from '@/state/today/todayWrites';
import { useApp } from '@/state/useApp';
import { FieldRow } from '@/ui/FieldRow';

import { ActiveBatchesLoader } from './ActiveBatchesLoader';
import { ClimateBatchField } from './ClimateBatchField';
import { FormDateField } from '../forms/FormDateField';
import { FormSheet } from '../forms/FormSheet';
import { FormTemperatureField } from '../forms/FormTemperatureField';
import { FormNumberField } from '../forms/FormTextField';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

function ClimateForm({ activeBatchIds }: { activeBatchIds: string[] }) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const finishSheet = useFinishSheet();
  const lastBatchIds = useSetting('climateBatchIds');
  const [defaultValues] = useState(() => ({
    takenAt: app.services.clock.now().toISOString(),
    tempC: '',
    humidityPct: '',
    batchIds: getInitialClimateSelection(activeBatchIds, lastBatchIds),
  }));
  const { form, saveState } = useSaveForm<ClimateFormValues, ClimateInput>({
    defaultValues,
    createSchema: (now) => createClimateFormSchema(formatter, now),
    async save(input) {
      const entry = await logClimate(app, input);
      finishSheet({
        message: t('today.climate.saved', { count: entry.readingIds.length }),
        undo: () => undoClimate(app, entry),
      });
    },
  });
  const { control } = form;
  const batchIds = useWatch({ control, name: 'batchIds' });

  return (
    <FormSheet
      title={t('today.climate.title')}
      saveLabel={t('today.climate.save', { count: batchIds.length })}
      saveState={saveState}
    >
      <FormDateField
        isLabelHidden
        control={control}
        name="takenAt"
        mode="datetime"
        label={t('common.dateAndTime')}
      />
      <FieldRow>
        <FormTemperatureField
          autoFocus
          control={control}
          name="tempC"
          label={t('readings.temperature')}
        />
        <FormNumberField
          control={control}
          name="humidityPct"
          label={t('readings.humidity')}
          suffix="%"
        />
      </FieldRow>
      <ClimateBatchField control={control} name="batchIds" activeBatchIds={activeBatchIds} />
    </FormSheet>
  );
}

export function ClimateSheet() {
  const { t } = useTranslation();
  return (
    <ActiveBatchesLoader title={t('today.climate.title')} query={useActiveBatchIdsSnapshot()}>
      {(activeBatchIds) => <ClimateForm activeBatchIds={activeBatchIds} />}
    </ActiveBatchesLoader>
  );
}
