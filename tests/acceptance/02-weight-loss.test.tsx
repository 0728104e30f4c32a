import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

it('lists 10.0% / 12% without safety wording after a reading of 1800 g', async () => {
  const { device } = await createTestApp();
  await renderApp(device);

  await pressButton('Start batch');
  await typeText('Name', 'Test Cheddar');
  await typeText('Initial weight', '2000');
  await typeText('Target loss', '12');
  await pressButton('Start batch');
  await pressButton('Add reading');
  await typeText('Weight', '1800');
  await pressButton('Save reading');
  await pressButton('Back');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('10.0% / 12%')).toBeOnTheScreen();
  expect(screen.queryByText(/safe|ready to eat/i)).toBeNull();
});
