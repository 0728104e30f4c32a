import { useLocalSearchParams } from 'expo-router';

import { RecipeSheet } from '@/components/recipes/RecipeSheet';

export default function NewRecipeRoute() {
  return <RecipeSheet {...useLocalSearchParams<{ fromBatchId?: string }>()} />;
}
