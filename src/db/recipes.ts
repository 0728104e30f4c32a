import { eq } from 'drizzle-orm';

import type { Recipe } from '@/lib/model';

import type { Db } from './database';
import { recipes } from './schema';

export async function findRecipe(db: Db, recipeId: string): Promise<Recipe | null> {
  return (await db.select().from(recipes).where(eq(recipes.id, recipeId)).get()) ?? null;
}
