import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRecipes } from '@/state/recipes/recipeQueries';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Fab, FAB_CLEARANCE } from '@/ui/Fab';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { RecipeCard } from './RecipeCard';
import { RecipesUpgrade } from './RecipesUpgrade';
import { QueryStatus } from '../common/QueryStatus';
import { createSingleRow, type Row, RowList } from '../common/RowList';
import { PaidGate } from '../paywall/PaidGate';

function openNewRecipe() {
  router.navigate('/recipes/new');
}

function RecipeList() {
  const { t } = useTranslation();
  const query = useRecipes();

  function getRows(): Row[] {
    if (!query.isSuccess) return [createSingleRow('status', <QueryStatus query={query} />)];
    if (query.data.length > 0) {
      return query.data.map((recipe) => ({
        key: recipe.id,
        type: 'recipe',
        element: <RecipeCard recipe={recipe} />,
        gap: spacing.lg,
      }));
    }
    const emptyState = (
      <EmptyState
        tone="primary"
        title={t('recipes.emptyTitle')}
        message={t('recipes.emptyMessage')}
        illustration={
          <IllustrationTile subject="cheese" variant="prep" shape="circle" size={120} />
        }
      >
        <Button variant="ink" label={t('recipes.create')} onPress={openNewRecipe} />
      </EmptyState>
    );
    return [createSingleRow('empty', emptyState)];
  }

  return (
    <>
      <RowList rows={getRows()} bottomPadding={FAB_CLEARANCE} />
      <Fab label={t('recipes.new')} onPress={openNewRecipe} />
    </>
  );
}

export function RecipesScreen() {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <ScreenHeader eyebrow={t('recipes.eyebrow')} title={t('common.tabs.recipes')} />
      <PaidGate
        preview={
          <ScrollView contentContainerStyle={styles.upgrade}>
            <RecipesUpgrade />
          </ScrollView>
        }
      >
        <RecipeList />
      </PaidGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  upgrade: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
