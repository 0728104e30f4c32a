import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { useRecipe } from '@/state/recipes/recipeQueries';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

export function LinkedRecipeCard({ recipeId }: { recipeId: string }) {
  const { t } = useTranslation();
  const { data: recipe } = useRecipe(recipeId);
  if (!recipe) return null;
  return (
    <Card padded={false}>
      <ListRow
        icon={BookOpen}
        title={recipe.name}
        subtitle={t('recipes.linked')}
        onPress={() => router.navigate(`/recipes/${recipe.id}`)}
      />
    </Card>
  );
}
