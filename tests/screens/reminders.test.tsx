import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { advanceTime, leaveAndReturn } from '../support/appLock';
import { moveBatchToStage } from '../support/fixtures';
import { createBatchApp, createRuleFixture } from '../support/reminderFixtures';
import {
  pickDate,
  pressButton,
  pressByRole,
  renderApp,
  settleApp,
  typeText,
} from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function renderTab({ rules = [], scheduler = {}, calendar = {}, stage = 'prep' } = {}) {
  const testApp = await createBatchApp();
  const { app, batch, device, testDatabase } = testApp;
  for (const rule of rules) await createRuleFixture(app, batch.id, rule);
  await moveBatchToStage(app, batch.id, stage);
  Object.assign(device.scheduler, scheduler);
  Object.assign(device.calendar, calendar);
  await renderApp(device, `/batches/${batch.id}?tab=reminders`);
  return { ...testApp, listRules: () => testDatabase.listRows('reminderRules') };
}

async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label},`));
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await settleApp();
}

beforeEach(() => jest.clearAllMocks());

describe('editor', () => {
  it('starts from a suggestion of the empty state', async () => {
    await renderTab();
    await pressButton('Add reminder: Weigh in');
    await pressButton('Save reminder');
    expect(screen.getByRole('button', { name: /^Weigh in, Every 7 days/ })).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, 09:00')).toBeOnTheScreen();
  });

  it('saves a custom task with an end date and a calendar copy', async () => {
    const { device } = await renderTab();
    await pressButton('Add reminder');
    await selectOption('Task', 'custom');
    await typeText('What needs doing', 'Pierce');
    await pressByRole('switch', 'Stop on a date');
    await pickDate('Last day', '2027-01-14');
    await pressByRole('switch', 'Copy to calendar');
    await pressButton('Save reminder');
    expect(screen.getByText('Every day until 14 Jan · In your calendar')).toBeOnTheScreen();
    expect(device.scheduler.pending).toHaveLength(3);
    expect(device.calendar.events).toMatchObject([{ title: 'Pierce: Test Cheddar' }]);
  });

  it('refuses 61 days, and drops the error when the reminder no longer repeats', async () => {
    const { listRules } = await renderTab();
    await pressButton('Add reminder');
    await typeText('Repeat every', '61');
    await pressButton('Save reminder');
    expect(screen.getByText('Repeat every 1–60 whole days')).toBeOnTheScreen();
    expect(listRules()).toEqual([]);
    await pressByRole('radio', 'Once');
    expect(screen.queryByText(/^Not saved yet/)).not.toBeOnTheScreen();
  });

  it('edits a rule', async () => {
    const { listRules } = await renderTab({ rules: [{}] });
    await pressButton(/^Turn the wheel, Every day/);
    await typeText('Repeat every', '4');
    await pressButton('Save reminder');
    expect(listRules()).toMatchObject([{ repeatDays: 4, nextAt: '2027-01-11T08:00:00.000Z' }]);
  });

  it('deletes a rule, with Undo', async () => {
    const { device } = await renderTab({ rules: [{}] });
    await pressButton(/^Turn the wheel, Every day/);
    await pressButton('Delete reminder');
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(device.scheduler.pending).toEqual([]);
    await pressButton('Undo');
    expect(device.scheduler.pending).toHaveLength(60);
  });

  it('reverts Copy to calendar when no calendar is writable', async () => {
    await renderTab({ calendar: { calendars: [] } });
    await pressButton('Add reminder');
    await pressByRole('switch', 'Copy to calendar');
    expect(screen.getByRole('switch', { name: 'Copy to calendar' })).not.toBeChecked();
    expect(screen.getByText(/^This phone has no calendar/)).toBeOnTheScreen();
  });
});

describe('Done', () => {
  it('shows the next time and the history, and offers no second Done', async () => {
    await renderTab({ rules: [{}] });
    await pressButton('Done: Turn the wheel');
    for (const text of ['Tomorrow, 08:00', 'Last done at 18:04', 'Today, 18:04']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByRole('button', { name: /^Done/ })).not.toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await renderTab({ rules: [{}] });
    await pressButton('Done: Turn the wheel');
    await pressButton('Undo');
    expect(screen.getByText('Due since 08:00')).toBeOnTheScreen();
    expect(screen.queryByText('History')).not.toBeOnTheScreen();
  });

  it('opens Add Reading for a weigh task', async () => {
    const { batch } = await renderTab({ rules: [{ task: 'weigh' }] });
    await pressButton('Done: Weigh in');
    expect(screen).toHavePathname(`/batches/${batch.id}/reading`);
  });

  it('works from the featured card, with a haptic and a toast', async () => {
    await renderTab({ rules: [{}] });
    await pressButton('Back');
    await pressButton('Done: Turn the wheel, Test Cheddar');
    expect(screen.getByText('Done. Next time: Tomorrow, 08:00')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });
});

it('shows a rule as due once its minute arrives', async () => {
  await renderTab({ rules: [{ nextAt: '2027-01-11T18:05:00.000Z' }] });
  expect(screen.getByText('Today, 18:05')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByText('Due since 18:05')).toBeOnTheScreen();
});

it('shows the rules of a finished batch as paused, without Done', async () => {
  await renderTab({ rules: [{}], stage: 'finished' });
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Done/ })).not.toBeOnTheScreen();
});

describe('banner', () => {
  it('links to Settings after a refusal, and clears on return once granted', async () => {
    const { device, listRules } = await renderTab({ scheduler: { promptAnswer: 'denied' } });
    await pressButton('Add reminder');
    await pressButton('Save reminder');
    expect(listRules()).toHaveLength(1);
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();

    device.scheduler.permission = 'granted';
    await leaveAndReturn(5000);
    expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
    expect(device.scheduler.pending).toHaveLength(60);
  });

  it('reports a rejected schedule call, which Retry repairs', async () => {
    const { device } = await renderTab({ rules: [{}], scheduler: { isFailing: true } });
    expect(screen.getByText(/did not accept every notification/)).toBeOnTheScreen();
    device.scheduler.isFailing = false;
    await pressButton('Retry');
    expect(screen.queryByText(/did not accept every notification/)).not.toBeOnTheScreen();
    expect(device.scheduler.pending).toHaveLength(60);
  });

  it('requests calendar access for a copy that is missing', async () => {
    const { device } = await renderTab({ rules: [{ copyToCalendar: true }] });
    await pressButton('Allow access');
    expect(device.calendar.events).toHaveLength(1);
  });
});

it('stores the default calendar, and asks for access only on a tap', async () => {
  const { device, testDatabase } = await createBatchApp();
  await renderApp(device, '/settings');
  expect(device.calendar.permission).toBe('undetermined');
  await pressButton(/^Default calendar/);
  await selectOption('Default calendar', 'family');
  expect(testDatabase.listRows('settings')).toMatchObject([{ calendarId: 'family' }]);
});
