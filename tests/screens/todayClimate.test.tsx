import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pickDate, pressButton, pressByRole, renderApp, typeText } from '../support/renderApp';
import { createAppWithBatches, failNthInsert } from '../support/todayFixtures';

const HUMIDITY_RULE = { task: 'check_humidity' } as const;

async function openClimate(options: Parameters<typeof createAppWithBatches>[0]) {
  const context = await createAppWithBatches(options);
  await renderApp(context.device, '/today');
  await pressButton('Log climate');
  return context;
}

it('saves one reading to 11 batches and completes their checks in 3 taps', async () => {
  const { device, testDatabase } = await createAppWithBatches({
    batchCount: 11,
    rule: HUMIDITY_RULE,
  });
  await renderApp(device, '/today');
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Log climate');
  await typeText('Temperature', '12.5');
  fireEvent.press(screen.getByLabelText('Humidity'));
  await typeText('Humidity', '78');
  await pressButton('Save to 11 batches');

  expect(pressSpy).toHaveBeenCalledTimes(3);
  expect(testDatabase.listRows('readings')).toEqual(
    Array(11).fill(expect.objectContaining({ tempC: 12.5, humidityPct: 78 })),
  );
  expect(screen.getByRole('heading', { name: 'All done for today' })).toBeOnTheScreen();
});

it('saves nothing, says so and keeps the values when the write fails partway', async () => {
  const { testDatabase } = await openClimate({ batchCount: 11, rule: HUMIDITY_RULE });
  const expectedTables = testDatabase.dumpTables();
  failNthInsert(testDatabase, 'readings', 7);

  await typeText('Humidity', '78');
  await pressButton('Save to 11 batches');

  expect(testDatabase.dumpTables()).toEqual(expectedTables);
  expect(screen.getByRole('alert', { name: /nothing has changed/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('78');
});

it('remembers the selection after a relaunch', async () => {
  const { device } = await openClimate({ batchCount: 3 });
  await typeText('Humidity', '78');
  await pressByRole('checkbox', 'Batch 02');
  await pressButton('Save to 2 batches');
  screen.unmount();

  await renderApp(device, '/climate');

  expect(screen.getByRole('checkbox', { name: 'Batch 01' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Batch 02' })).not.toBeChecked();
});

it('toggles a batch on a tap of its name', async () => {
  await openClimate({ batchCount: 2, rule: { nextAt: '2027-03-01T08:00:00.000Z' } });

  await act(async () => fireEvent.press(screen.getByText('Batch 02')));

  expect(screen.getByRole('checkbox', { name: 'Batch 02' })).not.toBeChecked();
});

it('selects the batches beyond the first page', async () => {
  const { testDatabase } = await openClimate({ batchCount: 14 });
  expect(screen.queryByRole('checkbox', { name: 'Batch 14' })).toBeNull();

  await typeText('Humidity', '78');
  await pressButton('Save to 14 batches');

  expect(testDatabase.listRows('readings')).toHaveLength(14);
});

it('names the batch that started after the chosen time', async () => {
  const { app, device, testDatabase } = await createAppWithBatches({ batchCount: 2 });
  await createBatchFixture(app, { name: 'Brie', startedAt: '2027-01-10' });
  await renderApp(device, '/climate');

  await typeText('Humidity', '78');
  await pickDate('Date and time', '2027-01-05 10:00');
  await pressButton('Save to 3 batches');

  const name = 'Brie: That is before the batch started on 10 Jan 2027';
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  expect(testDatabase.listRows('readings')).toEqual([]);
});

it('requires a measure and a batch', async () => {
  await openClimate({ batchCount: 2 });

  await pressButton('Select none');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /^Enter a temperature/ })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Choose at least one batch' })).toBeOnTheScreen();
});

it('removes the readings and reopens the checks on Undo', async () => {
  const { testDatabase } = await openClimate({ batchCount: 2, rule: HUMIDITY_RULE });
  await typeText('Humidity', '78');
  await pressButton('Save to 2 batches');

  await pressButton('Undo');

  expect(testDatabase.listRows('readings')).toEqual([]);
  expect(screen.getByRole('heading', { name: '2 tasks to go' })).toBeOnTheScreen();
});
