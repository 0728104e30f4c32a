import { deleteRecipeRow, findRecipe, upsertRecipe } from '@/db/recipes';
import { parseInput, requireRecord } from '@/lib/errors';
import type { Recipe } from '@/lib/model';
import { type RecipeInput, recipeSchema } from '@/lib/recipeInput';

import type { AppContext } from '../appContext';
import { requirePaidPlan } from '../plan';
import { commitWrite } from '../writes';

/** Adds a recipe, or replaces the recipe `recipeId`. */
export function saveRecipe(
  app: AppContext,
  input: RecipeInput,
  recipeId?: string,
): Promise<Recipe> {
  const updatedAt = app.services.clock.now().toISOString();
  return commitWrite(app, ['recipes'], async (db) => {
    requirePaidPlan(app, 'recipes');
    const { id, createdAt } = recipeId
      ? requireRecord(await findRecipe(db, recipeId), 'recipe', recipeId)
      : { id: app.services.createId(), createdAt: updatedAt };
    const recipe = { ...parseInput(recipeSchema, input), id, createdAt, updatedAt };
    await upsertRecipe(db, recipe);
    return recipe;
  });
}

export function deleteRecipe(app: AppContext, recipeId: string): Promise<void> {
  return commitWrite(app, ['recipes'], (db) => deleteRecipeRow(db, recipeId));
}
