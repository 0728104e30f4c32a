import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { PRODUCT_IDS } from '@/lib/billing';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

async function renderSettings(plan) {
  const { device } = await createTestApp({ plan });
  await renderApp(device, '/settings');
  return device.billing;
}

async function createLapsedPlan() {
  const testApp = await createTestApp({ plan: 'pro' });
  await createBatchFixture(testApp.app, { name: 'Brie' });
  await createBatchFixture(testApp.app, { name: 'Coppa' });
  const batch = await createBatchFixture(testApp.app, { name: 'Gouda' });
  testApp.device.billing.setPlan('free');
  return { ...testApp, batch };
}

it('shows the yearly plan after an upgrade from Settings', async () => {
  await renderSettings('free');
  await pressButton('Upgrade');
  await pressButton('Start trial');
  expect(screen.getByText(/^Yearly plan\./)).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const billing = await renderSettings('free');
  billing.setPlan('lifetime');
  await pressButton('Restore purchases');
  expect(screen.getByText(/^Lifetime\./)).toBeOnTheScreen();
});

it('opens the subscriptions page of the store', async () => {
  const billing = await renderSettings('pro');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await pressButton('Manage subscription');
  expect(openURL).toHaveBeenCalledWith(billing.subscriptionsUrl);
});

it('hides Manage subscription from a lifetime owner without a subscription', async () => {
  await renderSettings('lifetime');
  expect(screen.queryByRole('button', { name: /Manage subscription/ })).toBeNull();
});

it('keeps Manage subscription for a subscriber who buys lifetime', async () => {
  await renderSettings('pro');
  await pressButton('Switch to lifetime');
  await pressButton('Buy lifetime');
  expect(screen.getByRole('button', { name: /You also have a yearly plan/ })).toBeOnTheScreen();
});

it('shows a purchase that is pending at launch until the store declines it', async () => {
  const { device } = await createTestApp();
  device.billing.setOutcome('pending');
  await device.billing.purchase(PRODUCT_IDS.lifetime);
  await renderApp(device, '/settings');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  await act(async () => device.billing.settlePendingPurchases('decline'));
  await settleApp();
  expect(screen.queryByText(/waiting for approval/)).toBeNull();
});

describe('after a lapse with 3 active batches', () => {
  it('keeps the third batch editable', async () => {
    const { device, testDatabase, batch } = await createLapsedPlan();
    await renderApp(device, `/batches/${batch.id}/edit`);
    await typeText('Name', 'Aged gouda');
    await pressButton('Save changes');
    expect(testDatabase.listRows('batches').map(({ name }) => name)).toContain('Aged gouda');
  });

  it('opens the paywall for a new batch', async () => {
    const { device } = await createLapsedPlan();
    await renderApp(device);
    await pressButton('New batch');
    expect(screen).toHavePathname('/paywall');
  });
});
