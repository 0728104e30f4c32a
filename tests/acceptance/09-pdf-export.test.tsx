import { screen } from 'expo-router/testing-library';

import { updatePreferences } from '@/state/settings';

import { createBatchFixture, createReadingFixture } from '../support/fixtures';
import { CHART_IMAGE_URI, createNote } from '../support/recordFixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

jest.mock('react-native-view-shot', () => ({
  captureRef: async () => jest.requireActual('../support/recordFixtures').CHART_IMAGE_URI,
}));

// tests/browser/batchRecord.spec.ts makes the same checks on the printed PDF.
it('shares a white record of 80 readings and a 3,000-character note in dark mode', async () => {
  const { app, device } = await createTestApp({ plan: 'pro' });
  updatePreferences(app, { appearance: 'dark' });
  const notes = createNote(3000);
  const batch = await createBatchFixture(app, { initialWeightG: 1000, notes });
  const weightsG = Array.from({ length: 80 }, (_, index) => 999 - index);
  for (const weightG of weightsG) await createReadingFixture(app, batch.id, { weightG });
  await renderApp(device, `/batches/${batch.id}`);

  await pressButton('Batch menu');
  await pressButton(/^Export PDF/);
  expect(screen.getByTestId('record-paper')).toHaveStyle({ backgroundColor: '#FFFFFF' });
  await pressButton('Share PDF');

  expect(device.pdf.sharedUris).toEqual([
    'file:///records/Test-Cheddar-batch-record-2027-01-11.pdf',
  ]);
  const { html } = device.pdf.lastRequest;
  expect(html).toContain('color-scheme: only light; background: #fff');
  expect(html).toContain(CHART_IMAGE_URI);
  expect(html.match(/(?<=<td>)\d+(?= g<)/g).map(Number)).toEqual(weightsG);
  const noteParts = html.match(/(?<=<p class="body text"[^>]*>)[^<]*/g);
  expect(noteParts.join(' ').split(/\s+/)).toEqual(notes.split(/\s+/));

  const pages = html.split('<div class="page">').slice(1);
  const tablePages = pages.filter((page) => page.includes('<td>'));
  expect(tablePages.length).toBeGreaterThan(1);
  for (const page of tablePages) expect(page).toMatch(/<thead>.*Date.*Weight.*Loss.*<\/thead>/);
  for (const page of pages) expect(page).toContain('not food-safety advice');
});
