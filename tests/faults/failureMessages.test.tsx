import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, typeText } from '../support/renderApp';
import { createSampleApp } from '../support/sampleApp';

it.each([
  ['/', {}, /^Done:/],
  ['/today', {}, /^Mark all done/],
  ['/batches/new', { Name: 'Brie' }, 'Start batch'],
  ['/batches/coppa/edit', {}, 'Save changes'],
  ['/batches/coppa/stage', {}, 'Move to ready'],
  ['/batches/coppa/delete', {}, 'Delete batch'],
  ['/batches/coppa/reading', { Weight: '1150' }, 'Save reading'],
  ['/batches/coppa/reading?readingId=coppa-reading-1', {}, 'Delete reading'],
  ['/batches/lamb/adjustment?adjustmentId=lamb-adjustment', {}, 'Save adjustment'],
  ['/batches/lamb/adjustment?adjustmentId=lamb-adjustment', {}, 'Delete adjustment'],
  ['/batches/coppa/note?noteId=coppa-note', {}, 'Save note'],
  ['/batches/coppa/note?noteId=coppa-note', {}, 'Delete note'],
  ['/batches/comte/tasting', {}, 'Save changes'],
  ['/batches/coppa/reminder', {}, 'Save reminder'],
  ['/batches/coppa/reminder?ruleId=coppa-weigh', {}, 'Delete reminder'],
  ['/recipes/recipe-coppa', {}, 'Save recipe'],
  ['/recipes/recipe-coppa/delete', {}, 'Delete recipe'],
  ['/weigh-in', { Weight: '1150' }, /^Next/],
  ['/climate', { Humidity: '80' }, /^Save/],
])('stays on %s and tells the user when its commit fails', async (url, typedValues, buttonName) => {
  const { device, testDatabase } = await createSampleApp();
  await renderApp(device, url);
  for (const [label, text] of Object.entries(typedValues)) await typeText(label, text);
  testDatabase.failStatements(/^COMMIT/);

  await pressButton(buttonName);

  expect(screen.getByText(/could not be saved, so nothing has changed/)).toBeOnTheScreen();
  expect(screen).toHavePathname(url.split('?')[0]);
});

it('tells the user on Batches when the widgets cannot be updated', async () => {
  const { device } = await createSampleApp();
  device.widgets.outcome = 'reject';

  await renderApp(device);

  expect(screen.getByText(/the widgets could not be updated/)).toBeOnTheScreen();
});
