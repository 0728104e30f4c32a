import { act, screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pickDate, pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';
import { setNow } from '../support/time';

it('delivers a turn reminder, and Done sets nextAt 2 days later', async () => {
  const { app, device, testDatabase } = await createTestApp({ plan: 'free' });
  const batch = await createBatchFixture(app, { name: 'Test Cheddar' });
  await renderApp(device, `/batches/${batch.id}?tab=reminders`);

  await pressButton('Add reminder');
  await pickDate('First reminder', '2027-01-11 18:05');
  await typeText('Repeat every', '2');
  await pressButton('Save reminder');

  setNow('2027-01-11T18:05:00Z');
  const notification = device.scheduler.fireNext();
  expect(notification).toMatchObject({
    title: 'Turn the wheel',
    body: 'Test Cheddar',
    occurrenceAt: '2027-01-11T18:05:00.000Z',
  });

  act(() => device.scheduler.respond(notification, 'done'));
  await settleApp();

  expect(testDatabase.listRows('reminderRules')).toMatchObject([
    { task: 'turn', repeatDays: 2, nextAt: '2027-01-13T18:05:00.000Z' },
  ]);
  expect(testDatabase.listRows('reminderCompletions')).toHaveLength(1);
  expect(device.scheduler.pending[0].occurrenceAt).toBe('2027-01-13T18:05:00.000Z');
  expect(screen.getByText('Wed 13 Jan, 18:05')).toBeOnTheScreen();
});
