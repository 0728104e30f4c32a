import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

it('shows the empty Batches tab after the notice is accepted', async () => {
  await renderApp(createTestDevice());

  await pressButton('I understand');

  expect(screen.getByText('No batches yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start batch' })).toBeOnTheScreen();
});

it('warns about botulism on a fresh install', async () => {
  await renderApp(createTestDevice());

  expect(screen.getByText(/including botulism/)).toBeOnTheScreen();
});

it('does not show the notice on the second launch', async () => {
  const device = createTestDevice();
  await renderApp(device);
  await pressButton('I understand');
  screen.unmount();

  await renderApp(device);

  expect(screen.getByText('No batches yet')).toBeOnTheScreen();
});

it('shows the notice before the route of a deep link', async () => {
  await renderApp(createTestDevice(), '/batches/new');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});
