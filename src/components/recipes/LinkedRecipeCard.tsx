export function LinkedRecipeCard(_props: { recipeId: string }) {
  return null;
}
