import { screen } from 'expo-router/testing-library';

import { PlanRequiredError } from '@/lib/errors';
import { EMPTY_RECIPE } from '@/lib/recipeInput';
import { createBatch } from '@/state/batches/batchWrites';
import { saveRecipe } from '@/state/recipes/recipeWrites';

import { createBatchFixture, createBatchInput } from '../support/fixtures';
import { createRuleFixture } from '../support/reminderFixtures';
import { pickOption, pressButton, pressByRole, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

const COPPA_RECIPE = {
  name: 'Fennel coppa',
  kind: 'charcuterie',
  targetLossPct: 35,
  targetAgeDays: 80,
  body: 'Case and tie.',
  defaultReminders: [{ task: 'weigh', customText: null, offsetDays: 7, repeatDays: 7 }],
};

async function createAppWithRecipe() {
  const testApp = await createTestApp({ plan: 'pro' });
  return { ...testApp, recipe: await saveRecipe(testApp.app, COPPA_RECIPE) };
}

describe('the editor', () => {
  async function renderNewRecipe() {
    const testApp = await createTestApp({ plan: 'pro' });
    await renderApp(testApp.device, '/recipes');
    await pressButton('Create a recipe');
    await typeText('Name', 'House tomme');
    return testApp;
  }

  it('replaces the empty state with the saved recipe', async () => {
    await renderNewRecipe();

    await pressButton('Save recipe');

    expect(screen.getByText('House tomme')).toBeOnTheScreen();
    expect(screen.queryByText('Save a batch as a template or create one')).toBeNull();
  });

  it('stores a default reminder', async () => {
    const { testDatabase } = await renderNewRecipe();

    await pressButton('Add reminder');
    await typeText('Repeat every', '3');
    await pressButton('Save recipe');

    expect(JSON.parse(testDatabase.listRows('recipes')[0].defaultReminders)).toEqual([
      { task: 'turn', customText: null, offsetDays: 1, repeatDays: 3 },
    ]);
  });

  it('shows the error of a default reminder under its field', async () => {
    const { testDatabase } = await renderNewRecipe();

    await pressButton('Add reminder');
    await typeText('Repeat every', '61');
    await pressButton('Save recipe');

    expect(screen.getByRole('alert', { name: /1–60/ })).toBeOnTheScreen();
    expect(testDatabase.listRows('recipes')).toEqual([]);
  });

  it('updates a stored recipe in place', async () => {
    const { device, testDatabase } = await createAppWithRecipe();
    await renderApp(device, '/recipes');

    await pressButton(/^Fennel coppa,/);
    await pressButton('Remove reminder 1');
    await pressButton('Save recipe');

    expect(testDatabase.listRows('recipes')).toMatchObject([{ defaultReminders: '[]' }]);
  });
});

describe('a batch from a recipe', () => {
  async function startFromRecipe() {
    const testApp = await createAppWithRecipe();
    await renderApp(testApp.device, '/recipes');
    await pressButton('Start batch from Fennel coppa');
    await pressButton('Start batch');
    return testApp;
  }

  it('takes its kind, targets and notes', async () => {
    const { testDatabase, recipe } = await startFromRecipe();

    expect(testDatabase.listRows('batches')).toMatchObject([
      {
        recipeId: recipe.id,
        kind: 'charcuterie',
        targetLossPct: 35,
        targetAgeDays: 80,
        notes: 'Case and tie.',
      },
    ]);
  });

  it('gets its reminders at 09:00, counted from the start date', async () => {
    const { testDatabase } = await startFromRecipe();

    expect(testDatabase.listRows('reminderRules')).toMatchObject([
      { task: 'weigh', nextAt: '2027-01-18T09:00:00.000Z', repeatDays: 7 },
    ]);
  });

  it('links to the recipe from its Notes tab', async () => {
    await startFromRecipe();

    await pressByRole('tab', 'Notes');
    await pressButton(/The recipe for this batch/);

    expect(screen.getByLabelText('Ingredients and method')).toHaveDisplayValue('Case and tie.');
  });

  it('is kept and unlinked when the recipe is deleted', async () => {
    const { app, device, testDatabase, recipe } = await createAppWithRecipe();
    await createBatch(app, createBatchInput(), { recipeId: recipe.id, defaultReminders: [] });
    await renderApp(device, '/recipes');

    await pressButton(/^Fennel coppa,/);
    await pressButton('Delete recipe');
    await pressButton('Delete recipe');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
    expect(testDatabase.listRows('batches')).toMatchObject([{ recipeId: null }]);
  });
});

describe('the template picker of New Batch', () => {
  it('prefills the form', async () => {
    const { device, recipe } = await createAppWithRecipe();
    await renderApp(device, '/batches/new');

    await pickOption('Recipe template', recipe.id);

    expect(screen.getByLabelText('Target loss')).toHaveDisplayValue('35');
    expect(screen.getByRole('radio', { name: 'Charcuterie' })).toBeChecked();
  });

  it('keeps a target that was already typed', async () => {
    const { device, recipe } = await createAppWithRecipe();
    await renderApp(device, '/batches/new');
    await typeText('Target loss', '40');

    await pickOption('Recipe template', recipe.id);

    expect(screen.getByLabelText('Target loss')).toHaveDisplayValue('40');
  });

  it('keeps notes that were already typed', async () => {
    const { device, recipe } = await createAppWithRecipe();
    await renderApp(device, '/batches/new');
    await typeText('Notes', 'From the autumn pig');

    await pickOption('Recipe template', recipe.id);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('From the autumn pig');
  });
});

describe('a batch as a template', () => {
  async function openBatchMenu() {
    const testApp = await createTestApp({ plan: 'pro' });
    const overrides = { targetLossPct: 12, notes: 'Pressed overnight.', initialWeightG: 2000 };
    const { id } = await createBatchFixture(testApp.app, overrides);
    await createRuleFixture(testApp.app, id, { task: 'turn', repeatDays: 2, endsOn: '2027-01-21' });
    await renderApp(testApp.device, `/batches/${id}`);
    await pressButton('Batch menu');
    return testApp;
  }

  it('saves its target, notes and rules as a recipe', async () => {
    const { testDatabase } = await openBatchMenu();

    await pressButton('Save as template');
    await pressButton('Save recipe');

    const [recipe] = testDatabase.listRows('recipes');
    expect(recipe).toMatchObject({
      name: 'Test Cheddar',
      targetLossPct: 12,
      body: 'Pressed overnight.',
    });
    expect(JSON.parse(recipe.defaultReminders)).toMatchObject([{ task: 'turn', repeatDays: 2 }]);
  });

  it('carries the last day of a rule over as the same day of the new batch', async () => {
    const { testDatabase } = await openBatchMenu();

    await pressButton('Make again');
    await pressButton('Start batch');

    expect(testDatabase.listRows('reminderRules')[1].endsOn).toBe('2027-03-03');
  });

  it('starts again today, without its weight', async () => {
    const { testDatabase } = await openBatchMenu();

    await pressButton('Make again');
    await pressButton('Start batch');

    expect(testDatabase.listRows('batches')[1]).toMatchObject({
      targetLossPct: 12,
      startedAt: '2027-01-11',
      initialWeightG: null,
    });
  });
});

describe('on the free plan', () => {
  it.each([
    '/recipes',
    '/recipes/new',
    '/recipes/id-00001',
    '/batches/new?recipeId=id-00001',
    '/batches/new?fromBatchId=unknown',
  ])('offers the upgrade at %s and keeps the stored recipe', async (url) => {
    const { device } = await createAppWithRecipe();
    device.billing.setPlan('free');

    await renderApp(device, url);

    expect(screen.getByText('Your recipe is kept, and comes back with Pro.')).toBeOnTheScreen();
    expect(screen.queryByText('Fennel coppa')).toBeNull();
  });

  it('refuses saveRecipe', async () => {
    const { app } = await createTestApp();

    await expect(saveRecipe(app, { ...EMPTY_RECIPE, name: 'Brie' })).rejects.toThrow(
      PlanRequiredError,
    );
  });
});
