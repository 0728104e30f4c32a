import { act, fireEvent, screen } from 'expo-router/testing-library';
import { captureRef } from 'react-native-view-shot';

import { updatePreferences } from '@/state/settings';
import { palettes } from '@/theme';

import { createBatchFixture, createReadingFixture } from '../support/fixtures';
import { CHART_IMAGE_URI } from '../support/recordFixtures';
import { pressButton, renderApp, settleApp } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => {
  jest.mocked(captureRef).mockReset().mockResolvedValue(CHART_IMAGE_URI);
});

async function createRecordFixture({ plan = 'pro', readingCount = 2, name = 'Coppa' } = {}) {
  const testApp = await createTestApp({ plan });
  const batch = await createBatchFixture(testApp.app, { name, initialWeightG: 1000 });
  for (let index = 0; index < readingCount; index++) {
    await createReadingFixture(testApp.app, batch.id, { weightG: 900 - index, tempC: 12 });
  }
  return { ...testApp, url: `/batches/${batch.id}/record` };
}

async function openRecord(options = {}) {
  const { device, url } = await createRecordFixture(options);
  await renderApp(device, url);
  return device.pdf;
}

it('offers a free user the upgrade in place of the record', async () => {
  await openRecord({ plan: 'free' });

  expect(screen.getByRole('heading', { name: 'A record worth keeping' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  await pressButton('Upgrade');
  expect(screen).toHavePathname('/paywall');
});

it('shows the name as typed, in ink in dark mode', async () => {
  const name = '<b>Brie</b> & "Co" / 100%_🧀';
  const { app, device, url } = await createRecordFixture({ name });
  updatePreferences(app, { appearance: 'dark' });
  await renderApp(device, url);

  expect(screen.getByRole('heading', { name })).toHaveStyle({ color: palettes.light.text });
});

it('previews the first 12 readings and counts the rest', async () => {
  await openRecord({ readingCount: 15 });

  expect(screen.getAllByText('11 Jan 2027, 18:04')).toHaveLength(12);
  expect(screen.getByText('And 3 more in the PDF')).toBeOnTheScreen();
});

it('captures each chart of the preview once', async () => {
  await openRecord();
  await pressButton('Share PDF');

  expect(screen.getAllByRole('img', { name: / chart, / })).toHaveLength(2);
  expect(captureRef).toHaveBeenCalledTimes(2);
});

it('shares a batch without readings', async () => {
  const pdf = await openRecord({ readingCount: 0 });
  await pressButton('Share PDF');

  expect(pdf.lastRequest.html).toContain('No readings yet');
  expect(pdf.sharedUris).toHaveLength(1);
});

it('shows progress until the PDF is printed', async () => {
  const pdf = await openRecord();
  pdf.outcome = 'pending';
  await pressButton('Share PDF');
  expect(screen.getByRole('button', { name: 'Preparing the PDF…' })).toBeBusy();

  pdf.finishPrinting();
  await settleApp();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

it('shares once after a double tap', async () => {
  const pdf = await openRecord();
  const button = screen.getByRole('button', { name: 'Share PDF' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleApp();

  expect(captureRef).toHaveBeenCalledTimes(2);
  expect(pdf.sharedUris).toHaveLength(1);
});

it('opens no share sheet after the user has left the screen', async () => {
  const pdf = await openRecord();
  pdf.outcome = 'pending';
  await pressButton('Share PDF');
  await pressButton('Back');
  pdf.finishPrinting();
  await settleApp();

  expect(pdf.sharedUris).toEqual([]);
});

it.each([
  ['printFailure', /^The PDF could not be made/],
  ['shareFailure', /^The share sheet could not be opened/],
  ['unavailable', /^Sharing is not available/],
])('explains the outcome %s, and shares on Retry', async (outcome, expectedMessage) => {
  const pdf = await openRecord();
  pdf.outcome = outcome;
  await pressButton('Share PDF');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

  pdf.outcome = 'succeed';
  await pressButton('Retry');
  expect(screen.queryByText(expectedMessage)).toBeNull();
  expect(pdf.sharedUris).toHaveLength(1);
});

it('prints nothing when a chart cannot be captured', async () => {
  const pdf = await openRecord();
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('The view cannot be captured'));
  await pressButton('Share PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The PDF could not be made/);
  expect(pdf.lastRequest).toBeNull();
});

it('loads the record on Retry after a failed read', async () => {
  const { device, testDatabase, url } = await createRecordFixture();
  testDatabase.failStatements(/from "journalNotes"/);
  await renderApp(device, url);
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();

  testDatabase.clearFailure();
  await pressButton('Retry');
  expect(screen.getByRole('heading', { name: 'Coppa' })).toBeOnTheScreen();
});

it('says that a deleted batch is gone', async () => {
  const { device } = await createTestApp({ plan: 'pro' });
  await renderApp(device, '/batches/deleted/record');

  expect(screen.getByText('This batch is gone')).toBeOnTheScreen();
});
