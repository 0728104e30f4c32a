import { useTranslation } from 'react-i18next';

import { EMPTY_TEMPLATE, type Template, useRecipes } from '@/state/recipes/recipeQueries';
import { Banner } from '@/ui/Banner';
import { FieldButton } from '@/ui/FieldButton';
import { PickerField } from '@/ui/PickerField';

import { formatRecipeTasks } from './recipeText';
import { openPaywall } from '../common/navigation';
import { PaidGate } from '../paywall/PaidGate';

const NO_RECIPE = '';

interface TemplateFieldProps {
  template: Template;
  onChange: (template: Template) => void;
}

function RecipePicker({ template, onChange }: TemplateFieldProps) {
  const { t } = useTranslation();
  const { data: recipes = [] } = useRecipes();
  const tasks = formatRecipeTasks(template);

  function selectRecipe(recipeId: string) {
    const recipe = recipes.find(({ id }) => id === recipeId);
    onChange(recipe ? { ...recipe, recipeId } : EMPTY_TEMPLATE);
  }

  return (
    <>
      {recipes.length > 0 && (
        <PickerField
          label={t('recipes.template.label')}
          options={[
            { value: NO_RECIPE, label: t('recipes.template.none') },
            ...recipes.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={template.recipeId ?? NO_RECIPE}
          onChange={selectRecipe}
        />
      )}
      {tasks ? <Banner message={t('recipes.template.reminders', { tasks })} /> : null}
    </>
  );
}

/** The recipe template of New Batch. */
export function TemplateField(props: TemplateFieldProps) {
  const { t } = useTranslation();
  return (
    <PaidGate
      preview={
        <FieldButton
          label={t('recipes.template.label')}
          value={t('recipes.template.none')}
          actionLabel={t('common.pro')}
          onPress={() => openPaywall('recipes')}
        />
      }
    >
      <RecipePicker {...props} />
    </PaidGate>
  );
}
