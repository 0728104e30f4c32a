import { useLocalSearchParams } from 'expo-router';

import { RecipeSheet } from '@/components/recipes/RecipeSheet';

export default function EditRecipeRoute() {
  return <RecipeSheet {...useLocalSearchParams<{ recipeId: string }>()} />;
}
