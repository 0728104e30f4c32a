import type { Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { clickButton } from '../support/preview';

const PAYWALL = '/paywall?scenario=sample';
const BATCH_LIMIT = `${PAYWALL}&feature=batches`;
const SETTINGS = '/settings?scenario=sample';

/** Leaves a method of the fake store unanswered, so that its waiting state stays on screen. */
function suspendStoreMethod(page: Page, methodName: string) {
  return page.evaluate((name) => {
    window.rindbookServices.billing[name] = () => new Promise(() => {});
  }, methodName);
}

export const paywallStates: ScreenState[] = [
  { name: 'paywall', url: BATCH_LIMIT, expectedText: 'Start trial' },
  ...['curves', 'recipes', 'pdf', 'widgets'].map((feature) => ({
    name: `paywall-${feature}`,
    url: `${PAYWALL}&feature=${feature}`,
    expectedText: 'Start trial',
  })),
  {
    name: 'paywall-lifetime-selected',
    url: BATCH_LIMIT,
    prepare: (page) => page.getByRole('radio', { name: /^Lifetime/ }).click(),
    expectedText: 'Buy lifetime',
  },
  {
    name: 'paywall-no-trial',
    url: SETTINGS,
    async prepare(page) {
      await page.evaluate(() => window.rindbookServices.billing.setTrialEligibility(false));
      await clickButton(page, 'Upgrade');
    },
    expectedText: 'Subscribe',
  },
  {
    name: 'paywall-loading',
    url: SETTINGS,
    async prepare(page) {
      await suspendStoreMethod(page, 'getProducts');
      await clickButton(page, 'Upgrade');
    },
    expectedText: 'Loading prices',
  },
  {
    name: 'paywall-unavailable',
    url: `${BATCH_LIMIT}&store=unavailable`,
    expectedText: 'Store unavailable',
  },
  {
    name: 'paywall-purchasing',
    url: BATCH_LIMIT,
    async prepare(page) {
      await suspendStoreMethod(page, 'purchase');
      await clickButton(page, 'Start trial');
    },
    expectedText: 'Waiting for the store',
  },
  ...[
    { name: 'paywall-pending', store: 'pending', expectedText: /waiting for approval/ },
    { name: 'paywall-cancelled', store: 'cancel', expectedText: /Purchase cancelled/ },
    { name: 'paywall-failed', store: 'fail', expectedText: /did not go through/ },
  ].map(({ store, ...state }) => ({
    ...state,
    url: `${BATCH_LIMIT}&store=${store}`,
    prepare: (page: Page) => clickButton(page, 'Start trial'),
  })),
  {
    name: 'paywall-nothing-to-restore',
    url: BATCH_LIMIT,
    prepare: (page) => clickButton(page, 'Restore purchases'),
    expectedText: /Nothing to restore/,
  },
  { name: 'paywall-owned-yearly', url: `${PAYWALL}&plan=pro`, expectedText: 'Buy lifetime' },
  { name: 'paywall-owned-lifetime', url: `${PAYWALL}&plan=lifetime`, expectedText: 'Continue' },
  { name: 'paywall-settings-free', url: SETTINGS, expectedText: 'Free plan' },
  {
    name: 'paywall-settings-yearly',
    url: `${SETTINGS}&plan=pro`,
    prepare: (page) => clickButton(page, 'Restore purchases'),
    expectedText: 'Your purchases are restored.',
  },
  {
    name: 'paywall-settings-lifetime',
    url: `${SETTINGS}&plan=pro`,
    async prepare(page) {
      await clickButton(page, 'Switch to lifetime');
      await clickButton(page, 'Buy lifetime');
    },
    expectedText: /You also have a yearly plan/,
  },
  { name: 'paywall-terms', url: '/terms?scenario=sample', expectedText: 'The yearly plan' },
  { name: 'paywall-privacy', url: '/privacy?scenario=sample', expectedText: /collects no data/ },
];
