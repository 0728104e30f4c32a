import { screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

async function createFullFreePlan() {
  const testApp = await createTestApp({ plan: 'free' });
  await createBatchFixture(testApp.app, { name: 'Brie' });
  await createBatchFixture(testApp.app, { name: 'Coppa' });
  return testApp;
}

it('opens the paywall and creates no batch when 2 batches are active', async () => {
  const { device, testDatabase } = await createFullFreePlan();
  await renderApp(device);

  await pressButton('New batch');

  expect(screen).toHavePathname('/paywall');
  expect(testDatabase.listRows('batches')).toHaveLength(2);
});

it('refuses a third batch from a deep link to the form', async () => {
  const { device, testDatabase } = await createFullFreePlan();
  await renderApp(device, '/batches/new');

  await typeText('Name', 'Gouda');
  await pressButton('Start batch');

  expect(screen).toHavePathname('/paywall');
  expect(testDatabase.listRows('batches')).toHaveLength(2);
});
