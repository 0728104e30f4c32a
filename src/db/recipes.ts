import { count, eq, sql } from 'drizzle-orm';

import type { Recipe } from '@/lib/model';

import type { Db } from './database';
import { recipes } from './schema';

export async function findRecipe(db: Db, recipeId: string): Promise<Recipe | null> {
  return (await db.select().from(recipes).where(eq(recipes.id, recipeId)).get()) ?? null;
}

/** By name. */
export function listRecipes(db: Db): Promise<Recipe[]> {
  return db
    .select()
    .from(recipes)
    .orderBy(sql`${recipes.name} collate nocase`, recipes.createdAt);
}

export async function countRecipes(db: Db): Promise<number> {
  const [row] = await db.select({ recipeCount: count() }).from(recipes);
  return row?.recipeCount ?? 0;
}

export async function upsertRecipe(db: Db, recipe: Recipe): Promise<void> {
  await db.insert(recipes).values(recipe).onConflictDoUpdate({ target: recipes.id, set: recipe });
}

/** The foreign key sets `recipeId` of the linked batches to null. */
export async function deleteRecipeRow(db: Db, recipeId: string): Promise<void> {
  await db.delete(recipes).where(eq(recipes.id, recipeId));
}
