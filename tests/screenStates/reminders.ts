import type { ScreenState } from './screenState';
import { clickButton, fillField } from '../support/preview';

const SAMPLE = 'scenario=sample';

function getTabUrl(batchId: string) {
  return `/batches/${batchId}?tab=reminders&${SAMPLE}`;
}

async function scrollDown(page) {
  await page.getByRole('tab', { name: 'Reminders' }).waitFor();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 280);
}

async function setStandIn(page, name: 'scheduler' | 'calendar', values: object) {
  await page.getByRole('button').first().waitFor();
  await page.evaluate(
    ([serviceName, changes]) => void Object.assign(window.rindbookServices[serviceName], changes),
    [name, values],
  );
}

function clickSwitch(page, name: string) {
  return page.getByRole('switch', { name }).click();
}

export const remindersStates: ScreenState[] = [
  {
    name: 'reminders-tab',
    url: getTabUrl('tomme'),
    async prepare(page) {
      await page.getByText('History').waitFor();
      await scrollDown(page);
    },
    expectedText: 'Wash the rind',
  },
  {
    name: 'reminders-done',
    url: getTabUrl('cheddar'),
    prepare: (page) => clickButton(page, 'Done: Turn the wheel'),
    expectedText: 'Done today',
  },
  {
    name: 'reminders-empty',
    url: getTabUrl('saucisson'),
    async prepare(page) {
      await page.getByText('No reminders yet').waitFor();
      await scrollDown(page);
    },
    expectedText: 'No reminders yet',
  },
  { name: 'reminders-finished', url: getTabUrl('comte'), expectedText: /Reopen it to add/ },
  {
    name: 'reminders-permission-denied',
    url: getTabUrl('cheddar'),
    async prepare(page) {
      await setStandIn(page, 'scheduler', { permission: 'denied' });
      await clickButton(page, 'Done: Turn the wheel');
      await clickButton(page, 'Undo');
    },
    expectedText: /^Notifications are off/,
  },
  {
    name: 'reminders-scheduler-failure',
    url: `/batches/cheddar/reminder?${SAMPLE}`,
    async prepare(page) {
      await setStandIn(page, 'scheduler', { isFailing: true });
      await clickButton(page, 'Save reminder');
    },
    expectedText: /did not accept every notification/,
  },
  {
    name: 'reminders-add',
    url: `/batches/cheddar/reminder?${SAMPLE}`,
    expectedText: 'New reminder',
  },
  {
    name: 'reminders-edit',
    url: `/batches/cheddar/reminder?ruleId=cheddar-turn&${SAMPLE}`,
    prepare: (page) => clickSwitch(page, 'Stop on a date'),
    expectedText: 'Edit reminder',
  },
  {
    name: 'reminders-errors',
    url: `/batches/cheddar/reminder?${SAMPLE}`,
    async prepare(page) {
      await page.getByLabel('Task', { exact: true }).selectOption('custom');
      await fillField(page, 'Repeat every', '90');
      await clickButton(page, 'Save reminder');
    },
    expectedText: 'Say what needs doing',
  },
  {
    name: 'reminders-calendar-denied',
    url: `/batches/cheddar/reminder?${SAMPLE}`,
    async prepare(page) {
      await setStandIn(page, 'calendar', { promptAnswer: 'denied' });
      await clickSwitch(page, 'Copy to calendar');
    },
    expectedText: /^Rindbook has no access to your calendar/,
  },
  {
    name: 'reminders-default-calendar',
    url: `/settings?${SAMPLE}`,
    async prepare(page) {
      await clickButton(page, /^Default calendar/);
      await page.getByText(/are copied here/).scrollIntoViewIfNeeded();
    },
    expectedText: /are copied here/,
  },
];
