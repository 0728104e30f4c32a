import { screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

it('refuses humidity 120, keeps the typed value and saves nothing', async () => {
  const { app, device, testDatabase } = await createTestApp();
  await createBatchFixture(app);
  await renderApp(device);

  await pressButton('Add reading for Test Cheddar');
  await typeText('Humidity', '120');
  await pressButton('Save reading');

  expect(screen.getByRole('alert', { name: 'Humidity must be 0–100' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('120');
  expect(testDatabase.listRows('readings')).toEqual([]);
});
