import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useTemplateSnapshot } from '@/state/recipes/recipeQueries';
import { deleteRecipe } from '@/state/recipes/recipeWrites';
import { showToast } from '@/state/toast';
import { useApp } from '@/state/useApp';

import { ConfirmDeleteSheet } from '../common/ConfirmDeleteSheet';
import { SheetLoader } from '../common/SheetLoader';

/** This sheet, and the editor that opened it. */
const DISMISSED_ROUTE_COUNT = 2;

export function DeleteRecipeSheet({ recipeId }: { recipeId: string }) {
  const { t } = useTranslation();
  const app = useApp();

  async function deleteAndLeave() {
    await deleteRecipe(app, recipeId);
    showToast(app, { message: t('recipes.delete.deleted') });
    router.dismiss(DISMISSED_ROUTE_COUNT);
  }

  return (
    <SheetLoader title={t('recipes.delete.title')} query={useTemplateSnapshot({ recipeId })}>
      {(recipe) => (
        <ConfirmDeleteSheet
          recordName={recipe.name}
          title={t('recipes.delete.title')}
          message={t('recipes.delete.message')}
          confirmLabel={t('recipes.delete.action')}
          onDelete={deleteAndLeave}
        />
      )}
    </SheetLoader>
  );
}
