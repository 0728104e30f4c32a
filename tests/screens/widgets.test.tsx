import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createBatchFixture, createReadingFixture } from '../support/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

const ROW_LABEL = 'Test Cheddar, weight loss 10.0% of 12%, No task planned';

async function openWidgetsSheet(plan: string) {
  const { app, device } = await createTestApp({ plan });
  const { id } = await createBatchFixture(app, {
    stage: 'aging',
    initialWeightG: 2000,
    targetLossPct: 12,
  });
  await createReadingFixture(app, id, { weightG: 1800 });
  await renderApp(device, '/settings');
  await pressButton(/^Widgets/);
  return device;
}

it('previews the rows that were published, and offers no upgrade on a paid plan', async () => {
  const device = await openWidgetsSheet('pro');
  expect(device.widgets.snapshot[0].content.rows[0].accessibilityLabel).toBe(ROW_LABEL);
  expect(screen.getByRole('img', { name: ROW_LABEL })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

it('mentions the lock screen only on iOS', async () => {
  await openWidgetsSheet('pro');
  expect(screen.queryAllByText(/Lock Screen/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('previews both plans on the free plan and leads to the paywall', async () => {
  await openWidgetsSheet('free');
  expect(screen.getByRole('img', { name: ROW_LABEL })).toBeOnTheScreen();
  expect(screen.getByText('Upgrade to show batches')).toBeOnTheScreen();

  await pressButton('Upgrade');
  expect(screen).toHavePathnameWithParams('/paywall?feature=widgets');
});

it('previews the empty state', async () => {
  const { device } = await createTestApp({ plan: 'pro' });
  await renderApp(device, '/widgets');
  expect(screen.getByText('No batches aging')).toBeOnTheScreen();
});

it('offers a retry when the batches cannot be read', async () => {
  const { device, testDatabase } = await createTestApp({ plan: 'pro' });
  testDatabase.failStatements(/cross join/);
  await renderApp(device, '/widgets');
  testDatabase.clearFailure();
  await pressButton('Retry');
  expect(screen.getByText('No batches aging')).toBeOnTheScreen();
});
