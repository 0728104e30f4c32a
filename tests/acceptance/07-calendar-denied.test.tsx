import { screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

it('reverts Copy to calendar and explains why when the permission is denied', async () => {
  const { app, device, testDatabase } = await createTestApp();
  const batch = await createBatchFixture(app);
  device.calendar.permission = 'denied';
  await renderApp(device, `/batches/${batch.id}?tab=reminders`);
  await pressButton('Add reminder');

  await pressByRole('switch', 'Copy to calendar');

  expect(screen.getByRole('switch', { name: 'Copy to calendar' })).not.toBeChecked();
  expect(screen.getByText(/^Rindbook has no access to your calendar/)).toBeOnTheScreen();

  await pressButton('Save reminder');

  expect(testDatabase.listRows('reminderRules')).toMatchObject([{ copyToCalendar: 0 }]);
});
