import { screen } from 'expo-router/testing-library';

import { createBatchFixture } from '../support/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

it('opens New Batch after one of 2 active batches is finished', async () => {
  const { app, device } = await createTestApp({ plan: 'free' });
  await createBatchFixture(app, { name: 'Brie', stage: 'ready' });
  await createBatchFixture(app, { name: 'Coppa' });
  await renderApp(device);

  await pressButton(/^Brie,/);
  await pressButton('Move to next stage');
  await pressButton('Move to finished');
  await pressButton('Back');
  await pressButton('New batch');

  expect(screen).toHavePathname('/batches/new');
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});
