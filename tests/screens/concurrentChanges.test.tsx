import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import { createSampleApp } from '../support/sampleApp';

async function renderSampleApp(url: string) {
  const { device, testDatabase } = await createSampleApp();
  await renderApp(device, url);
  return testDatabase;
}

it('completes one task for a double tap on the featured card', async () => {
  const testDatabase = await renderSampleApp('/');
  const completionCount = testDatabase.listRows('reminderCompletions').length;

  await pressButton(/^Done:/);
  await pressButton(/^Done:/);

  expect(testDatabase.listRows('reminderCompletions')).toHaveLength(completionCount + 1);
});

it('keeps an initial weight that changed while Edit was open', async () => {
  const testDatabase = await renderSampleApp('/batches/coppa/edit');
  await typeText('Notes', 'Moved to the left');
  testDatabase.runSql(`update batches set initialWeightG = 1500 where id = 'coppa'`);

  await pressButton('Save changes');

  expect(
    testDatabase.runSql(`select initialWeightG, notes from batches where id = 'coppa'`),
  ).toEqual([{ initialWeightG: 1500, notes: 'Moved to the left' }]);
});

it('keeps a next time that Done advanced while the reminder editor was open', async () => {
  const nextAt = '2027-01-12T08:00:00.000Z';
  const testDatabase = await renderSampleApp('/batches/cheddar/reminder?ruleId=cheddar-turn');
  await typeText('Repeat every', '2');
  testDatabase.runSql(`update reminderRules set nextAt = ? where id = 'cheddar-turn'`, [nextAt]);

  await pressButton('Save reminder');

  expect(
    testDatabase.runSql(`select nextAt, repeatDays from reminderRules where id = 'cheddar-turn'`),
  ).toEqual([{ nextAt, repeatDays: 2 }]);
});

it('selects the linked tab of a batch that is already open', async () => {
  await renderSampleApp('/batches/coppa');

  act(() => router.navigate('/batches/coppa?tab=reminders'));
  await settleApp();

  expect(screen.getByRole('tab', { name: 'Reminders' })).toBeSelected();
});
