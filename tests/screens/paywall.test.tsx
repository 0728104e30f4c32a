import { act, fireEvent, screen } from 'expo-router/testing-library';

import { openPaywall } from '@/components/common/navigation';
import { STORE_TIMEOUT_MS } from '@/lib/billing';
import { readPreferences } from '@/state/preferences';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, pressByRole, renderApp, settleApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

async function runAndSettle(action: () => unknown) {
  await act(async () => void (await action()));
  await settleApp();
}

/** Opens the paywall over the Batches tab. `prepareStore` runs after the launch refresh. */
async function renderPaywall({ plan = 'free', outcome = 'succeed', next, prepareStore } = {}) {
  const { device } = await createTestApp({ plan });
  await renderApp(device);
  device.billing.setOutcome(outcome);
  prepareStore?.(device.billing);
  await runAndSettle(() => openPaywall('curves', next));
  return {
    billing: device.billing,
    readPlan: () => readPreferences(device.keyValueStore).entitlement,
  };
}

async function renderFullFreePlan(path: string) {
  const testApp = await createTestApp();
  await createBatchFixture(testApp.app, { name: 'Brie' });
  await createBatchFixture(testApp.app, { name: 'Coppa' });
  await renderApp(testApp.device, path);
  return testApp;
}

describe('offers', () => {
  it('shows the store prices and the renewal terms', async () => {
    await renderPaywall();
    expect(screen.getByRole('radio', { name: /^Yearly, \$14\.99/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Lifetime, \$39\.99/ })).not.toBeChecked();
    expect(screen.getByText(/^7 days free, then \$14\.99 a year\. Renews/)).toBeOnTheScreen();
  });

  it('offers Subscribe and no trial to an ineligible account', async () => {
    await renderPaywall({ prepareStore: (billing) => billing.setTrialEligibility(false) });
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/days free|Start trial/)).toBeNull();
  });

  it('explains the free limit when it is the reason for the paywall', async () => {
    await renderFullFreePlan('/');
    await pressButton('New batch');
    expect(screen.getByText(/2 active batches\. Finishing a batch frees a slot/)).toBeOnTheScreen();
  });

  it('offers only lifetime to a subscriber, and warns that the subscription continues', async () => {
    await renderPaywall({ plan: 'pro' });
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByText(/does not cancel your yearly plan/)).toBeOnTheScreen();
  });

  it('offers nothing to a lifetime owner, who can continue offline', async () => {
    await renderPaywall({ plan: 'lifetime', outcome: 'unavailable', next: '/privacy' });
    expect(screen.queryByText('Store unavailable')).toBeNull();
    await pressButton('Continue');
    expect(screen).toHavePathname('/privacy');
  });

  it.each([
    ['Terms', 'The yearly plan'],
    ['Privacy', 'Purchases'],
  ])('opens %s inside the app', async (link, expectedHeading) => {
    await renderPaywall();
    await pressButton(link);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('purchase outcomes', () => {
  it('succeed: saves the plan, finishes the transaction and returns', async () => {
    const { billing, readPlan } = await renderPaywall();
    await pressButton('Start trial');
    expect(readPlan()).toBe('pro');
    expect(billing.listUnfinishedTransactionIds()).toEqual([]);
    expect(screen).toHavePathname('/');
    expect(screen.getByText('Rindbook Pro is unlocked')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /^Purchase cancelled/],
    ['fail', /^The purchase did not go through/],
    ['pending', /waiting for approval/],
  ])('%s: explains the outcome and keeps the free plan', async (outcome, expectedMessage) => {
    const { readPlan } = await renderPaywall({ outcome });
    await pressButton('Start trial');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trial' })).toBeEnabled();
    expect(readPlan()).toBe('free');
  });

  it('slow: shows the loading and purchasing states for 3 s each', async () => {
    const { readPlan } = await renderPaywall({ outcome: 'slow' });
    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
    await runAndSettle(() => jest.advanceTimersByTimeAsync(3000));
    await pressButton('Start trial');
    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
    await runAndSettle(() => jest.advanceTimersByTimeAsync(3000));
    expect(readPlan()).toBe('pro');
  });

  it('unavailable: shows no price until Retry succeeds', async () => {
    const { billing } = await renderPaywall({ outcome: 'unavailable' });
    expect(screen.getByRole('heading', { name: 'Store unavailable' })).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
    billing.setOutcome('succeed');
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
  });

  it('timeout: shows Store unavailable when prices never arrive', async () => {
    await renderPaywall({
      prepareStore: (billing) =>
        jest.spyOn(billing, 'getProducts').mockReturnValue(new Promise(() => {})),
    });
    await runAndSettle(() => jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS));
    expect(screen.getByRole('heading', { name: 'Store unavailable' })).toBeOnTheScreen();
  });

  it('already owned: unlocks the plan that the account has', async () => {
    const { readPlan } = await renderPaywall({ prepareStore: (billing) => billing.setPlan('pro') });
    await pressButton('Start trial');
    expect(readPlan()).toBe('pro');
  });

  it('already owned: points to Restore purchases when the store lists no product', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'alreadyOwned' });
    await pressButton('Start trial');
    expect(screen.getByText(/you already own this/)).toBeOnTheScreen();
  });

  it('already owned: stays pending when a pending product is bought again', async () => {
    await renderPaywall({ outcome: 'pending' });
    await pressButton('Start trial');
    await pressButton('Start trial');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  });

  it('sends one purchase for a double tap', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Start trial' });
    await runAndSettle(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('restore outcomes', () => {
  it('unlocks an owned plan and returns', async () => {
    const { readPlan } = await renderPaywall({
      prepareStore: (billing) => billing.setPlan('lifetime'),
    });
    await pressButton('Restore purchases');
    expect(readPlan()).toBe('lifetime');
    expect(screen).toHavePathname('/');
  });

  it.each([
    ['succeed', /^Nothing to restore/],
    ['cancel', /^Restore cancelled/],
    ['fail', /^Store unavailable\. Your plan has not changed/],
  ])('%s with no owned product: explains the outcome', async (outcome, expectedMessage) => {
    await renderPaywall({ outcome });
    await pressButton('Restore purchases');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('after a purchase', () => {
  it('continues to New Batch from the free limit', async () => {
    await renderFullFreePlan('/');
    await pressButton('New batch');
    await pressButton('Start trial');
    expect(screen).toHavePathname('/batches/new');
  });

  it('returns to a refused form with its text intact', async () => {
    const { testDatabase } = await renderFullFreePlan('/batches/new');
    await typeText('Name', 'Gouda');
    await pressButton('Start batch');
    await pressByRole('radio', /^Lifetime/);
    await pressButton('Buy lifetime');
    await pressButton('Start batch');
    expect(testDatabase.listRows('batches').map(({ name }) => name)).toContain('Gouda');
  });

  it('keeps the query string of next', async () => {
    await renderPaywall({ next: '/terms?first=1&second=2' });
    await pressButton('Start trial');
    expect(screen).toHavePathnameWithParams('/terms?first=1&second=2');
  });

  it('ignores a next that is not an in-app path', async () => {
    await renderPaywall({ next: 'https://site.example' });
    await pressButton('Start trial');
    expect(screen).toHavePathname('/');
  });

  it('continues when a pending purchase is approved', async () => {
    const { billing } = await renderPaywall({ outcome: 'pending', next: '/batches/new' });
    await pressButton('Start trial');
    await runAndSettle(() => billing.settlePendingPurchases('approve'));
    expect(screen).toHavePathname('/batches/new');
  });

  it('unlocks without navigating when the paywall was closed before the approval', async () => {
    const { billing, readPlan } = await renderPaywall({ outcome: 'pending', next: '/batches/new' });
    await pressButton('Start trial');
    await pressButton('Close');
    await runAndSettle(() => billing.settlePendingPurchases('approve'));
    expect(readPlan()).toBe('pro');
    expect(screen).toHavePathname('/');
  });
});
