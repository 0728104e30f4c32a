import { screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestApp, createTestDevice } from '../support/testDevice';

it('opens the stored batches on Retry after the database failed to open', async () => {
  const { app, device, testDatabase } = await createTestApp();
  await createBatchFixture(app);
  testDatabase.failStatements(/user_version/);
  await renderApp(device);
  expect(screen.getByText('Your log could not be opened')).toBeOnTheScreen();

  testDatabase.clearFailure();
  await pressButton('Retry');

  expect(screen.getByText('Test Cheddar')).toBeOnTheScreen();
});

it('offers Retry after a migration fails', async () => {
  const device = createTestDevice();
  device.testDatabase.failStatements(/foreign_key_check/);

  await renderApp(device);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(device.testDatabase.dumpTables()).toEqual({});
});

it('asks for an update and changes nothing when a newer version wrote the database', async () => {
  const { app, device, testDatabase } = await createTestApp();
  await createBatchFixture(app);
  testDatabase.runSql('PRAGMA user_version = 999');
  const expectedTables = testDatabase.dumpTables();

  await renderApp(device);

  expect(screen.getByText('Rindbook needs an update')).toBeOnTheScreen();
  expect(testDatabase.dumpTables()).toEqual(expectedTables);
});

it('reloads the list on Retry after its query failed', async () => {
  const { app, device, testDatabase } = await createTestApp();
  await createBatchFixture(app);
  testDatabase.failStatements(/from "batches"/);
  await renderApp(device);

  testDatabase.clearFailure();
  await pressButton('Retry');

  expect(screen.getByText('Test Cheddar')).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  const { device } = await createTestApp();
  device.DateTimePicker = () => {
    throw new Error('Render failure');
  };
  await renderApp(device, '/batches/new');

  await pressButton(/^Start date,/);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(takeConsoleMessages().join()).toContain('Render failure');
});

it.each([
  ['an unknown route', '/cellar', 'Nothing on this shelf'],
  ['a deleted batch', '/batches/unknown', 'This batch is gone'],
])('leads from %s back to Batches', async (_description, url, expectedTitle) => {
  const { device } = await createTestApp();
  await renderApp(device, url);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await pressButton('Go to Batches');

  expect(screen.getByText('No batches yet')).toBeOnTheScreen();
});
