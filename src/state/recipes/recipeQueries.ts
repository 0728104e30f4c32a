import { findBatchDetail } from '@/db/batchSummaries';
import type { Db } from '@/db/database';
import { countRecipes, findRecipe, listRecipes } from '@/db/recipes';
import { EMPTY_RECIPE, type RecipeInput, toRecipeInput } from '@/lib/recipeInput';

import { useLiveQuery, useSnapshotQuery } from '../queries';
import { listReminderTemplates } from '../reminders/batchReminders';

/** Where a form takes its initial values from. With neither id, it starts empty. */
export type TemplateSource = { recipeId?: string; fromBatchId?: string };

/** The values of a recipe or an earlier batch, with the recipe that they belong to. */
export type Template = RecipeInput & { recipeId: string | null };

export const EMPTY_TEMPLATE: Template = { ...EMPTY_RECIPE, recipeId: null };

async function findTemplate(db: Db, source: TemplateSource): Promise<Template | null> {
  if (source.recipeId) {
    const recipe = await findRecipe(db, source.recipeId);
    return recipe && { ...recipe, recipeId: recipe.id };
  }
  if (source.fromBatchId) {
    const batch = await findBatchDetail(db, source.fromBatchId);
    if (!batch) return null;
    const reminders = await listReminderTemplates(db, batch);
    return { ...toRecipeInput(batch, reminders), recipeId: batch.recipeId };
  }
  return EMPTY_TEMPLATE;
}

/** Resolves to null when the source has been deleted. */
export function useTemplateSnapshot({ recipeId, fromBatchId }: TemplateSource) {
  return useSnapshotQuery([recipeId, fromBatchId], (db) =>
    findTemplate(db, { recipeId, fromBatchId }),
  );
}

export function useRecipes() {
  return useLiveQuery(['recipes'], listRecipes);
}

export function useRecipeCount() {
  return useLiveQuery(['recipeCount'], countRecipes);
}

export function useRecipe(recipeId: string) {
  return useLiveQuery(['recipe', recipeId], (db) => findRecipe(db, recipeId));
}
