import type { ScreenState } from './screenState';
import { clickButton } from '../support/preview';

const SAMPLE = 'scenario=sample&plan=pro';

export const recipesStates: ScreenState[] = [
  { name: 'recipes', url: `/recipes?${SAMPLE}`, expectedText: 'House tomme' },
  {
    name: 'recipes-empty',
    url: '/recipes?scenario=large&batchCount=1&plan=pro',
    expectedText: 'No recipes yet',
  },
  { name: 'recipes-free', url: '/recipes?scenario=sample', expectedText: /recipes are kept/ },
  {
    name: 'recipes-free-sheet',
    url: '/recipes/new?scenario=sample',
    expectedText: 'Keep your method',
  },
  { name: 'recipes-editor', url: `/recipes/recipe-coppa?${SAMPLE}`, expectedText: 'Edit recipe' },
  {
    name: 'recipes-editor-reminders',
    url: `/recipes/recipe-tomme?${SAMPLE}`,
    prepare: (page) => page.getByText('Delete recipe').scrollIntoViewIfNeeded(),
    expectedText: 'Reminder 1',
  },
  {
    name: 'recipes-editor-errors',
    url: `/recipes/new?${SAMPLE}`,
    prepare: (page) => clickButton(page, 'Save recipe'),
    expectedText: 'Enter a name',
  },
  {
    name: 'recipes-delete',
    url: `/recipes/recipe-coppa/delete?${SAMPLE}`,
    expectedText: 'Delete this recipe?',
  },
  {
    name: 'recipes-start-batch',
    url: `/batches/new?recipeId=recipe-coppa&${SAMPLE}`,
    expectedText: /^Reminders included/,
  },
];
