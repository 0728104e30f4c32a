import { screen } from 'expo-router/testing-library';

import { completeReminders } from '@/state/reminders/completionWrites';

import { createBatchFixture, createReadingFixture } from '../support/fixtures';
import { createRuleFixture } from '../support/reminderFixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

function listPendingBatchIds(device) {
  return new Set(device.scheduler.pending.map(({ batchId }) => batchId));
}

it('deletes the readings, notifications and calendar events of the batch only', async () => {
  const { app, device, testDatabase } = await createTestApp();
  const brie = await createBatchFixture(app, { name: 'Brie' });
  const coppa = await createBatchFixture(app, { name: 'Coppa' });
  for (const { id } of [brie, coppa]) {
    await createReadingFixture(app, id, { weightG: 900 });
    await createRuleFixture(app, id, { task: 'weigh', repeatDays: 7 });
    const rule = await createRuleFixture(app, id, { copyToCalendar: true });
    await completeReminders(app, [{ ruleId: rule.id, occurrenceAt: rule.nextAt }]);
  }
  device.calendar.permission = 'granted';
  await renderApp(device);
  expect(listPendingBatchIds(device)).toEqual(new Set([brie.id, coppa.id]));
  expect(device.calendar.events).toHaveLength(2);

  await pressButton(/^Brie,/);
  await pressButton('Batch menu');
  await pressButton('Delete');
  await pressButton('Delete batch');

  expect(screen).toHavePathname('/');
  expect(screen.queryByText('Brie')).not.toBeOnTheScreen();
  expect(testDatabase.listRows('readings')).toMatchObject([{ batchId: coppa.id }]);
  expect(testDatabase.listRows('reminderRules')).toHaveLength(2);
  expect(testDatabase.listRows('reminderCompletions')).toHaveLength(1);
  expect(listPendingBatchIds(device)).toEqual(new Set([coppa.id]));
  expect(device.calendar.events).toMatchObject([{ title: 'Turn the wheel: Coppa' }]);
});
