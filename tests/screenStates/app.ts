import type { Page } from '@playwright/test';

import { type ScreenState, waitForStableLayout } from './screenState';
import { clickButton, fillField } from '../support/preview';

const SAMPLE = 'scenario=sample&plan=pro';
const SETTINGS_URL = `/settings?${SAMPLE}`;

/** Launches again with a connection that rejects each statement containing `statementPart`. */
async function relaunchWithFailingSql(page: Page, statementPart: string) {
  await page.addInitScript((part) => {
    Object.defineProperty(window, 'rindbookServices', {
      set(services) {
        const { connectDatabase } = services;
        services.connectDatabase = async () => {
          const connection = await connectDatabase();
          const query = (statement: string, parameters: unknown[]) =>
            statement.includes(part)
              ? Promise.reject(new Error('Simulated SQL failure'))
              : connection.query(statement, parameters);
          return { ...connection, query };
        };
      },
    });
  }, statementPart);
  await page.reload();
}

function openBatchesTab(page: Page) {
  return page.getByRole('tab', { name: 'Batches' }).click();
}

async function enableLargeControls(page: Page) {
  await page.getByRole('switch', { name: 'Large controls' }).click();
  await openBatchesTab(page);
}

function openCoppa(page: Page) {
  return clickButton(page, /^Coppa/);
}

async function openCoppaInPounds(page: Page) {
  await page.getByRole('radio', { name: '°F' }).click();
  await page.getByRole('radio', { name: '°F', checked: true }).waitFor();
  await page.getByLabel('Weight unit', { exact: true }).selectOption('lb_oz');
  await openBatchesTab(page);
  await openCoppa(page);
}

export const appStates: ScreenState[] = [
  {
    name: 'database-error',
    url: `/?${SAMPLE}`,
    prepare: (page) => relaunchWithFailingSql(page, 'settings'),
    expectedText: 'Your log could not be opened',
  },
  {
    name: 'load-error',
    url: `/?${SAMPLE}`,
    prepare: (page) => relaunchWithFailingSql(page, 'batches'),
    expectedText: 'This could not be loaded',
  },
  {
    name: 'render-error',
    url: SETTINGS_URL,
    async prepare(page) {
      // Each batch card copies the locale while it renders.
      await page.evaluate(() => {
        Object.defineProperty(window.rindbookServices.locale, 'failure', {
          enumerable: true,
          get() {
            throw new Error('Simulated render failure');
          },
        });
      });
      await openBatchesTab(page);
    },
    expectedText: 'Something went wrong',
  },
  {
    name: 'large-controls',
    url: SETTINGS_URL,
    prepare: enableLargeControls,
    expectedText: 'Farmhouse cheddar',
  },
  {
    name: 'large-controls-batch',
    url: SETTINGS_URL,
    async prepare(page) {
      await enableLargeControls(page);
      await openCoppa(page);
    },
    expectedText: '1,162 g',
  },
  { name: 'pounds-batch', url: SETTINGS_URL, prepare: openCoppaInPounds, expectedText: /^2 lb/ },
  {
    name: 'pounds-reading',
    url: SETTINGS_URL,
    async prepare(page) {
      await openCoppaInPounds(page);
      await clickButton(page, 'Add reading');
      await fillField(page, 'Temperature', '55');
    },
    expectedText: /^Last time 2 lb/,
  },
  {
    name: 'reading-swiped',
    url: `/batches/coppa?${SAMPLE}`,
    async prepare(page) {
      const weight = page.getByText('1,162 g');
      await weight.waitFor();
      await waitForStableLayout(page);
      await weight.hover();
      const { y } = await weight.boundingBox();
      await page.mouse.down();
      await page.mouse.move(120, y, { steps: 12 });
      await page.mouse.up();
    },
    expectedText: /^Delete$/,
  },
];
