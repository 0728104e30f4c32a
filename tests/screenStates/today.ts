import type { Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { clickButton, fillField } from '../support/preview';

const SAMPLE = 'scenario=sample&plan=pro';
const TODAY_URL = `/today?${SAMPLE}`;

async function openWeighIn(page: Page, weight: string) {
  await clickButton(page, 'Weigh in');
  await fillField(page, 'Weight', weight);
}

async function openEmptyLog(page: Page) {
  await clickButton(page, 'I understand');
  await page.getByRole('tab', { name: 'Today' }).click();
}

function dismissToast(page: Page, message: RegExp) {
  return page.getByRole('status').filter({ hasText: message }).click();
}

export const todayStates: ScreenState[] = [
  { name: 'today', url: TODAY_URL, expectedText: '4 tasks to go' },
  {
    name: 'today-task-actions',
    url: TODAY_URL,
    prepare: (page) => clickButton(page, /^Camembert/),
    expectedText: 'Open batch',
  },
  {
    name: 'today-next-days',
    url: TODAY_URL,
    async prepare(page) {
      await page.getByText('Farmhouse cheddar').first().hover();
      await page.mouse.wheel(0, 600);
    },
    expectedText: 'Thu 14 Jan',
  },
  {
    name: 'today-all-done',
    url: '/today?scenario=large&batchCount=1&plan=pro',
    async prepare(page) {
      await page.getByRole('checkbox').click();
      await dismissToast(page, /^Done/);
    },
    expectedText: 'All done for today',
  },
  {
    name: 'today-nothing-due',
    url: '/today?scenario=large&batchCount=1&plan=pro',
    async prepare(page) {
      await clickButton(page, /^Comté 1/);
      await clickButton(page, /^Skip/);
      await dismissToast(page, /^Skipped/);
    },
    expectedText: 'Nothing due today',
  },
  {
    name: 'today-overdue',
    url: '/today?scenario=large&batchCount=60&readingCount=2&plan=pro',
    expectedText: '60 tasks to go',
  },
  {
    name: 'today-no-batches',
    url: '/',
    prepare: openEmptyLog,
    expectedText: 'Nothing to look after yet',
  },
  {
    name: 'today-no-reminders',
    url: '/',
    async prepare(page) {
      await openEmptyLog(page);
      await clickButton(page, 'Start batch');
      await fillField(page, 'Name', 'First tomme');
      await clickButton(page, 'Start batch');
      await dismissToast(page, /^Batch started/);
      await clickButton(page, 'Back');
    },
    expectedText: 'No reminders yet',
  },
  {
    name: 'today-weigh-in',
    url: TODAY_URL,
    prepare: (page) => openWeighIn(page, '1128'),
    expectedText: /^Last time/,
  },
  {
    name: 'today-weigh-in-unusual',
    url: TODAY_URL,
    async prepare(page) {
      await openWeighIn(page, '112');
      await clickButton(page, 'Next');
    },
    expectedText: 'Is 112 g right?',
  },
  {
    name: 'today-weigh-in-summary',
    url: TODAY_URL,
    async prepare(page) {
      await openWeighIn(page, '1128');
      await clickButton(page, 'Next');
      await page.getByText('2 of 6').waitFor();
      await fillField(page, 'Weight', '250');
      await clickButton(page, 'Next');
      await clickButton(page, 'Finish here');
    },
    expectedText: '2 batches weighed',
  },
  {
    name: 'today-climate',
    url: TODAY_URL,
    async prepare(page) {
      await clickButton(page, 'Log climate');
      await fillField(page, 'Temperature', '12.5');
      await fillField(page, 'Humidity', '78');
      await page.getByRole('checkbox', { name: 'Camembert', exact: true }).click();
    },
    expectedText: 'Save to 5 batches',
  },
  {
    name: 'today-climate-errors',
    url: TODAY_URL,
    async prepare(page) {
      await clickButton(page, 'Log climate');
      await clickButton(page, 'Select none');
      await clickButton(page, 'Save');
    },
    expectedText: 'Choose at least one batch',
  },
];
