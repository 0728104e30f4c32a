import { useLocalSearchParams } from 'expo-router';

import { DeleteRecipeSheet } from '@/components/recipes/DeleteRecipeSheet';

export default function DeleteRecipeRoute() {
  return <DeleteRecipeSheet {...useLocalSearchParams<{ recipeId: string }>()} />;
}
