import { screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, pressByRole, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

/** Buys lifetime with the free plan full, then relaunches at `path` without a connection. */
async function relaunchOfflineAfterPurchase(path: string) {
  const { app, device, testDatabase } = await createTestApp({ plan: 'free' });
  await createBatchFixture(app, { name: 'Brie' });
  await createBatchFixture(app, { name: 'Coppa' });
  await renderApp(device, '/paywall');
  await pressByRole('radio', /^Lifetime/);
  await pressButton('Buy lifetime');
  screen.unmount();

  device.billing.setOutcome('unavailable');
  await renderApp(device, path);
  return testDatabase;
}

it('starts a third batch offline after a lifetime purchase', async () => {
  const testDatabase = await relaunchOfflineAfterPurchase('/');

  await pressButton('New batch');
  await typeText('Name', 'Gouda');
  await pressButton('Start batch');

  expect(testDatabase.listRows('batches')).toHaveLength(3);
});

it('opens the recipes offline after a lifetime purchase', async () => {
  await relaunchOfflineAfterPurchase('/recipes');

  expect(screen.getByText(/Save a batch as a template or create one/)).toBeOnTheScreen();
});

it('shows the lifetime plan in Settings offline', async () => {
  await relaunchOfflineAfterPurchase('/settings');

  expect(screen.getByText(/^Lifetime\./)).toBeOnTheScreen();
});
