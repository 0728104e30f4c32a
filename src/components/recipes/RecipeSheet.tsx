import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createRecipeFormSchema, type RecipeInput, toRecipeFormValues } from '@/lib/recipeInput';
import { type TemplateSource, useTemplateSnapshot } from '@/state/recipes/recipeQueries';
import { saveRecipe } from '@/state/recipes/recipeWrites';
import { useApp } from '@/state/useApp';

import { DefaultRemindersField } from './DefaultRemindersField';
import { RecipeSheetGate } from './RecipesUpgrade';
import { SheetLoader } from '../common/SheetLoader';
import { DeleteButton } from '../forms/DeleteButton';
import { FormKindField } from '../forms/FormKindField';
import { FormSheet } from '../forms/FormSheet';
import { FormTargetFields } from '../forms/FormTargetFields';
import { FormTextField } from '../forms/FormTextField';
import { useFinishSheet } from '../forms/useFinishSheet';
import { useSaveForm } from '../forms/useSaveForm';

interface RecipeFormProps {
  title: string;
  initialInput: RecipeInput;
  recipeId: string | undefined;
}

function RecipeForm({ title, initialInput, recipeId }: RecipeFormProps) {
  const { t } = useTranslation();
  const app = useApp();
  const { locale } = app.services;
  const finishSheet = useFinishSheet();
  const { form, saveState } = useSaveForm({
    defaultValues: toRecipeFormValues(initialInput, locale),
    createSchema: () => createRecipeFormSchema(locale, initialInput),
    async save(input) {
      await saveRecipe(app, input, recipeId);
      finishSheet({ message: t('recipes.saved') });
    },
  });
  const { control } = form;

  return (
    <FormSheet title={title} saveLabel={t('recipes.save')} saveState={saveState}>
      <FormTextField
        // A stored recipe is opened to be read, which the keyboard would cover.
        autoFocus={!recipeId}
        control={control}
        name="name"
        label={t('batches.form.name')}
        placeholder={t('recipes.form.namePlaceholder')}
      />
      <FormKindField control={control} name="kind" />
      <FormTargetFields control={control} lossName="targetLossPct" ageName="targetAgeDays" />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('recipes.form.body')}
        placeholder={t('recipes.form.bodyPlaceholder')}
      />
      <DefaultRemindersField control={control} />
      {recipeId ? (
        <DeleteButton
          label={t('recipes.delete.action')}
          onDelete={async () => router.navigate(`/recipes/${recipeId}/delete`)}
        />
      ) : null}
    </FormSheet>
  );
}

function RecipeLoader({ title, source }: { title: string; source: TemplateSource }) {
  return (
    <SheetLoader title={title} query={useTemplateSnapshot(source)}>
      {(template) => (
        <RecipeForm title={title} initialInput={template} recipeId={source.recipeId} />
      )}
    </SheetLoader>
  );
}

/** Edits the recipe `recipeId`, or creates one, from the batch `fromBatchId` when it is given. */
export function RecipeSheet(source: TemplateSource) {
  const { t } = useTranslation();
  const title = t(source.recipeId ? 'recipes.edit' : 'recipes.new');
  return (
    <RecipeSheetGate title={title}>
      <RecipeLoader title={title} source={source} />
    </RecipeSheetGate>
  );
}
