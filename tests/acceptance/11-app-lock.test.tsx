import { screen } from 'expo-router/testing-library';

import { leaveAndReturn, resolvePrompt } from '../support/appLock';
import { createBatchFixture } from '../support/fixtures';
import { pressByRole, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

it('prompts after 2 minutes in the background and hides the content until it succeeds', async () => {
  const { app, device } = await createTestApp();
  const { authentication } = device;
  await createBatchFixture(app);
  await renderApp(device, '/settings');
  await pressByRole('switch', 'App lock');
  await pressByRole('tab', /^Batches/);
  expect(screen.getByText('Test Cheddar')).toBeVisible();

  authentication.outcome = 'pending';
  await leaveAndReturn(120_000);

  expect(authentication.promptMessages).toEqual(['Turn on app lock', 'Unlock Rindbook']);
  expect(screen.getByRole('heading', { name: 'Your log is locked' })).toBeVisible();
  expect(screen.getByText('Test Cheddar', { includeHiddenElements: true })).not.toBeVisible();

  await resolvePrompt(authentication, true);

  expect(screen.getByText('Test Cheddar')).toBeVisible();
  expect(screen.queryByText('Your log is locked')).not.toBeOnTheScreen();
});
