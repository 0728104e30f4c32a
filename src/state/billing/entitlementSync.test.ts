import { PRODUCT_IDS, STORE_TIMEOUT_MS } from '@/lib/billing';

import { startEntitlementSync } from './entitlementSync';
import { purchaseProduct } from './purchases';
import { emitAppState } from '../../../tests/support/appState';
import { createTestApp } from '../../../tests/support/testDevice';
import { DEFAULT_NOW, flushTasks } from '../../../tests/support/time';
import { readPreferences } from '../preferences';

async function createBillingTest(cachedPlan, storePlan = cachedPlan) {
  const { app, device } = await createTestApp({ plan: cachedPlan });
  device.billing.setPlan(storePlan);
  return {
    app,
    billing: device.billing,
    readStored: () => readPreferences(device.keyValueStore),
    async startSync() {
      const stopSync = startEntitlementSync(app);
      await flushTasks();
      return stopSync;
    },
  };
}

it('saves an owned plan and the time of the check on launch', async () => {
  const { readStored, startSync } = await createBillingTest('free', 'lifetime');
  await startSync();
  expect(readStored()).toMatchObject({
    entitlement: 'lifetime',
    entitlementCheckedAt: DEFAULT_NOW,
  });
});

it('lowers an expired annual plan on foreground', async () => {
  const { billing, readStored, startSync } = await createBillingTest('pro');
  await startSync();
  billing.setPlan('free');
  emitAppState('active');
  await flushTasks();
  expect(readStored().entitlement).toBe('free');
});

it('keeps the annual plan on an empty report when getProducts rejects', async () => {
  const { billing, readStored, startSync } = await createBillingTest('pro', 'free');
  jest.spyOn(billing, 'getProducts').mockRejectedValue(new Error('Offline'));
  await startSync();
  expect(readStored()).toMatchObject({ entitlement: 'pro', entitlementCheckedAt: null });
});

it('keeps the annual plan when getEntitlement rejects', async () => {
  const { billing, readStored, startSync } = await createBillingTest('pro', 'free');
  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Offline'));
  await startSync();
  expect(readStored().entitlement).toBe('pro');
});

it('refreshes again after a request times out', async () => {
  const { billing, readStored, startSync } = await createBillingTest('free', 'pro');
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(new Promise(() => {}));
  await startSync();
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
  expect(readStored().entitlement).toBe('pro');
});

it('keeps lifetime on an empty report from a reachable store', async () => {
  const { readStored, startSync } = await createBillingTest('lifetime', 'free');
  await startSync();
  expect(readStored().entitlement).toBe('lifetime');
});

it.each([
  ['pro', PRODUCT_IDS.annual],
  ['lifetime', PRODUCT_IDS.lifetime],
])('lowers %s when the store revokes it', async (plan, productId) => {
  const { billing, readStored, startSync } = await createBillingTest(plan);
  await startSync();
  billing.revokePurchase(productId);
  await flushTasks();
  expect(readStored().entitlement).toBe('free');
});

it('ignores an empty report that was requested before a purchase', async () => {
  const { app, billing, readStored, startSync } = await createBillingTest('free');
  const emptyReport = await billing.getEntitlement();
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, emptyReport)));
  await startSync();
  await purchaseProduct(app, PRODUCT_IDS.annual);
  await jest.advanceTimersByTimeAsync(1000);
  expect(readStored().entitlement).toBe('pro');
});

it('saves the entitlement before it finishes the transaction', async () => {
  const { app, billing, readStored } = await createBillingTest('free');
  const storedEntitlements = [];
  jest.spyOn(billing, 'finishTransaction').mockImplementation(async () => {
    storedEntitlements.push(readStored().entitlement);
  });
  await purchaseProduct(app, PRODUCT_IDS.lifetime);
  expect(storedEntitlements).toEqual(['lifetime']);
});

it('retries a failed finishTransaction on foreground', async () => {
  const { app, billing, startSync } = await createBillingTest('free');
  await startSync();
  jest.spyOn(billing, 'finishTransaction').mockRejectedValueOnce(new Error('Offline'));
  expect(await purchaseProduct(app, PRODUCT_IDS.annual)).toBe('purchased');
  expect(billing.listUnfinishedTransactionIds()).toHaveLength(1);

  emitAppState('active');
  await flushTasks();
  expect(billing.listUnfinishedTransactionIds()).toEqual([]);
});

it('ignores transactions and foreground events after it stops', async () => {
  const { billing, readStored, startSync } = await createBillingTest('pro');
  const stopSync = await startSync();
  stopSync();
  billing.revokePurchase(PRODUCT_IDS.annual);
  emitAppState('active');
  await flushTasks();
  expect(readStored().entitlement).toBe('pro');
});
