import { fireEvent, screen } from 'expo-router/testing-library';

import { createRuleFixture } from '../support/reminderFixtures';
import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import { createAppWithBatches, failNthInsert } from '../support/todayFixtures';

async function openWeighIn(options: Parameters<typeof createAppWithBatches>[0]) {
  const context = await createAppWithBatches(options);
  await renderApp(context.device, '/today');
  await pressButton('Weigh in');
  return context;
}

async function saveWeight(text: string, buttonName = 'Next') {
  await typeText('Weight', text);
  await pressButton(buttonName);
}

it('weighs 5 batches and completes their tasks in 7 taps', async () => {
  const { device, testDatabase } = await createAppWithBatches({
    batchCount: 5,
    rule: { task: 'weigh' },
  });
  await renderApp(device, '/today');
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Weigh in');
  for (const text of ['990', '980', '970', '960']) await saveWeight(text);
  await saveWeight('950', 'Finish');
  await pressButton('Done');

  expect(pressSpy).toHaveBeenCalledTimes(7);
  expect(testDatabase.listRows('readings').map(({ weightG }) => weightG)).toEqual([
    990, 980, 970, 960, 950,
  ]);
  expect(screen.getByRole('heading', { name: 'All done for today' })).toBeOnTheScreen();
});

it('starts with the batch whose weigh task is due', async () => {
  const { app, device, batches } = await createAppWithBatches({ batchCount: 3 });
  await createRuleFixture(app, batches[2].id, { task: 'weigh' });

  await renderApp(device, '/weigh-in');

  expect(screen.getByRole('heading', { name: 'Batch 03' })).toBeOnTheScreen();
});

it('shows the previous weight and the live loss', async () => {
  await openWeighIn({ batchCount: 1 });

  await typeText('Weight', '900');

  expect(screen.getByText('Last time 1,000 g, 41 days ago')).toBeOnTheScreen();
  expect(screen.getByText('10.0% loss')).toBeOnTheScreen();
});

it('keeps the same input mounted, and empties it, for the next batch', async () => {
  await openWeighIn({ batchCount: 2 });
  const input = screen.getByLabelText('Weight');

  await saveWeight('900');

  expect(screen.getByRole('heading', { name: 'Batch 02' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight') === input).toBe(true);
  expect(input).toHaveDisplayValue('');
});

it('saves once and skips no batch when Next is pressed repeatedly', async () => {
  const { testDatabase } = await openWeighIn({ batchCount: 3 });
  await typeText('Weight', '900');

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await pressButton('Next');
  await pressButton('Next');

  expect(testDatabase.listRows('readings')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Batch 02' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('writes nothing for a skipped batch', async () => {
  const { testDatabase } = await openWeighIn({ batchCount: 2, rule: { task: 'weigh' } });

  await pressButton('Skip');

  expect(screen.getByRole('heading', { name: 'Batch 02' })).toBeOnTheScreen();
  expect(testDatabase.listRows('readings')).toEqual([]);
  expect(testDatabase.listRows('reminderCompletions')).toEqual([]);
});

it('continues with the batches not yet weighed after it is left halfway', async () => {
  const { testDatabase } = await openWeighIn({ batchCount: 3 });
  await saveWeight('900');

  await pressButton('Close');
  await pressButton('Weigh in');

  expect(testDatabase.listRows('readings')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Batch 02' })).toBeOnTheScreen();
});

it('asks before closing over a typed weight', async () => {
  await openWeighIn({ batchCount: 2 });
  await saveWeight('900');
  await typeText('Weight', '910');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('stays on the batch when the weight is invalid', async () => {
  await openWeighIn({ batchCount: 2 });

  await saveWeight('12abc');

  expect(screen.getByRole('alert', { name: 'Enter a number' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Batch 01' })).toBeOnTheScreen();
});

it('saves an unusual weight only after confirmation', async () => {
  const { testDatabase } = await openWeighIn({ batchCount: 2 });

  await saveWeight('90');
  expect(testDatabase.listRows('readings')).toEqual([]);
  await pressButton('Yes, save it');

  expect(testDatabase.listRows('readings')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Batch 02' })).toBeOnTheScreen();
});

it('saves on the Enter key', async () => {
  const { testDatabase } = await openWeighIn({ batchCount: 2 });
  await typeText('Weight', '900');

  fireEvent(screen.getByLabelText('Weight'), 'submitEditing');
  await settleApp();

  expect(testDatabase.listRows('readings')).toHaveLength(1);
});

it('keeps the typed weight and saves no reading when the completion fails', async () => {
  const { testDatabase } = await openWeighIn({ batchCount: 2, rule: { task: 'weigh' } });
  failNthInsert(testDatabase, 'reminderCompletions', 1);

  await saveWeight('900');

  expect(testDatabase.listRows('readings')).toEqual([]);
  expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('900');
});

it('ends on a summary of each change', async () => {
  await openWeighIn({ batchCount: 3 });

  await saveWeight('900');
  await saveWeight('1020');
  await pressButton('Finish here');

  expect(screen.getByRole('heading', { name: '2 batches weighed' })).toBeOnTheScreen();
  expect(screen.getByText('Down 100 g from 1,000 g')).toBeOnTheScreen();
  expect(screen.getByText('10.0% loss')).toBeOnTheScreen();
  expect(screen.getByText('Up 20 g from 1,000 g')).toBeOnTheScreen();
  expect(screen.getByText('1 batch was left for another time.')).toBeOnTheScreen();
});

it('explains that no batch is active when a link opens it', async () => {
  const { device } = await createAppWithBatches({ batchCount: 0 });

  await renderApp(device, '/weigh-in');

  expect(screen.getByRole('heading', { name: 'No active batches' })).toBeOnTheScreen();
});
