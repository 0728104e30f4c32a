import { screen } from 'expo-router/testing-library';

import { palettes } from '@/theme';

import { createBatchFixture, createReadingFixture } from '../support/fixtures';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

async function renderSettings(options = {}) {
  const testApp = await createTestApp(options);
  await renderApp(testApp.device, '/settings');
  return testApp;
}

it('takes the default temperature unit from the region', async () => {
  await renderSettings({ locale: { tempUnit: 'F' } });

  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
});

it('shows stored readings in the chosen temperature unit after a relaunch', async () => {
  const { app, device } = await renderSettings();
  await pressByRole('radio', '°F');
  screen.unmount();
  const { id } = await createBatchFixture(app);
  await createReadingFixture(app, id, { tempC: 10 });

  await renderApp(device, `/batches/${id}`);

  expect(screen.getByText('50 °F')).toBeOnTheScreen();
});

it('keeps the unit and says so when it cannot be stored', async () => {
  const { testDatabase } = await renderSettings();
  testDatabase.failStatements(/^update "settings"/);

  await pressByRole('radio', '°F');

  expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

it('overrides the system appearance', async () => {
  await renderSettings();

  await pressByRole('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: palettes.dark.text,
  });
});

it('scales text by 1.25 and targets to 56 with large controls', async () => {
  await renderSettings();

  await pressByRole('switch', /^Large controls/);

  expect(screen.getByText('Haptics')).toHaveStyle({ fontSize: 15 * 1.25 });
  expect(screen.getByRole('radio', { name: 'Dark' })).toHaveStyle({ minHeight: 56 });
});

it('keeps haptics off after a relaunch', async () => {
  const { device } = await renderSettings();
  await pressByRole('switch', /^Haptics/);
  screen.unmount();

  await renderApp(device, '/settings');

  expect(screen.getByRole('switch', { name: /^Haptics/ })).not.toBeChecked();
});

it('reopens the safety notice', async () => {
  await renderSettings();

  await pressButton('Safety notice');

  expect(screen.getByText(/including botulism/)).toBeOnTheScreen();
});
