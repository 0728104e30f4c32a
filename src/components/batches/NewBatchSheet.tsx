import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyTemplateChange,
  createBatchFormSchema,
  createInputFromTemplate,
  toBatchFormValues,
} from '@/lib/batchInput';
import { createBatch } from '@/state/batches/batchWrites';
import { useNow } from '@/state/minute';
import {
  EMPTY_TEMPLATE,
  type Template,
  type TemplateSource,
  useTemplateSnapshot,
} from '@/state/recipes/recipeQueries';
import { useFormatter } from '@/state/settings';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { BatchFields } from './BatchFields';
import { getBatchPath } from '../common/navigation';
import { SheetLoader } from '../common/SheetLoader';
import { FormSheet } from '../forms/FormSheet';
import { useSaveForm } from '../forms/useSaveForm';
import { RecipeSheetGate } from '../recipes/RecipesUpgrade';
import { TemplateField } from '../recipes/TemplateField';

function NewBatchForm({ initialTemplate }: { initialTemplate: Template }) {
  const { t } = useTranslation();
  const app = useApp();
  const formatter = useFormatter();
  const [template, setTemplate] = useState(initialTemplate);
  const today = useNow();
  const templateInput = createInputFromTemplate(template, today);
  const templateValues = toBatchFormValues(templateInput, formatter);
  const { form, saveState } = useSaveForm({
    defaultValues: templateValues,
    createSchema: (now) => createBatchFormSchema(formatter, now, templateInput),
    async save(input) {
      const batch = await createBatch(
        app,
        input,
        template === EMPTY_TEMPLATE ? undefined : template,
      );
      showToast(app, { message: t('batches.started') });
      router.replace(getBatchPath(batch.id));
    },
  });

  function changeTemplate(nextTemplate: Template) {
    const nextValues = toBatchFormValues(createInputFromTemplate(nextTemplate, today), formatter);
    const values = applyTemplateChange(form.getValues(), templateValues, nextValues);
    form.reset(values, { keepDefaultValues: true });
    setTemplate(nextTemplate);
  }

  return (
    <FormSheet title={t('batches.new')} saveLabel={t('batches.start')} saveState={saveState}>
      <BatchFields
        control={form.control}
        templateField={<TemplateField template={template} onChange={changeTemplate} />}
      />
    </FormSheet>
  );
}

function PrefilledBatchSheet(source: TemplateSource) {
  const { t } = useTranslation();
  return (
    <SheetLoader title={t('batches.new')} query={useTemplateSnapshot(source)}>
      {(template) => <NewBatchForm initialTemplate={template} />}
    </SheetLoader>
  );
}

export function NewBatchSheet(source: TemplateSource) {
  const { t } = useTranslation();
  if (!source.recipeId && !source.fromBatchId) {
    return <NewBatchForm initialTemplate={EMPTY_TEMPLATE} />;
  }
  return (
    <RecipeSheetGate title={t('batches.new')}>
      <PrefilledBatchSheet {...source} />
    </RecipeSheetGate>
  );
}
