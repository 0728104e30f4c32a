import { screen, within } from 'expo-router/testing-library';

import { insertLargeData } from '../../dev/seed/largeData';
import { insertSampleData } from '../../dev/seed/sampleData';
import { pressButton, pressByRole, renderApp, typeText } from '../support/renderApp';
import { createTestApp } from '../support/testDevice';

const THREE_NAMES = ['Spring coppa', 'Saucisson', 'Lamb prosciutto'];

async function openSample(url = '/batches/coppa/compare', plan = 'pro') {
  const { app, device } = await createTestApp({ plan });
  await app.database.runTransaction((db) => insertSampleData(db, new Date()));
  await renderApp(device, url);
}

async function openLargeData(batchCount: number) {
  const { app, device } = await createTestApp({ plan: 'pro' });
  const size = { batchCount, readingCount: 3 };
  await app.database.runTransaction((db) => insertLargeData(db, size, new Date()));
  await renderApp(device, '/batches/batch-1/compare');
}

async function toggleBatches(names: string[]) {
  for (const name of names) await pressByRole('checkbox', name);
}

function listLineDashes() {
  const chart = within(screen.getByRole('img', { name: /^Weight loss of each batch/ }));
  return chart.getAllByTestId('series-line').map(({ props }) => String(props.strokeDasharray));
}

it('opens from the loss chart and offers the same recipe first', async () => {
  await openSample('/batches/coppa?tab=curves');
  await pressButton('Compare batches');
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Spring coppa');
  expect(screen.getByText(/^Same recipe/)).toBeOnTheScreen();
});

it('counts the days of a compared batch from its own baseline', async () => {
  await openSample();
  await toggleBatches(['Spring coppa']);
  expect(screen.getByText('35.6% on day 80')).toBeOnTheScreen();
});

it('gives each of four lines its own dashes', async () => {
  await openSample();
  await toggleBatches(THREE_NAMES);
  expect(new Set(listLineDashes()).size).toBe(4);
});

it('refuses a fourth batch with a message', async () => {
  await openSample();
  await toggleBatches([...THREE_NAMES, 'Washed tomme']);
  expect(screen.getByText(/Untick one first/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Washed tomme' })).not.toBeChecked();
});

it('keeps the dashes of the other lines when one is removed', async () => {
  await openSample();
  await toggleBatches(THREE_NAMES);
  const [lambDashes, saucissonDashes, , ownDashes] = listLineDashes();
  await toggleBatches(['Spring coppa']);
  expect(listLineDashes()).toEqual([lambDashes, saucissonDashes, ownDashes]);
});

it('returns to the chart when a search result is chosen', async () => {
  await openSample();
  await typeText('Search batches', 'lamb');
  await toggleBatches(['Lamb prosciutto']);
  expect(listLineDashes()).toHaveLength(2);
});

it('loads one page of 1,000 batches', async () => {
  await openLargeData(1000);
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

it('explains an empty list', async () => {
  await openLargeData(1);
  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});

it('reports a link to a deleted batch', async () => {
  await openSample('/batches/deleted/compare');
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

it('shows only Upgrade to a deep link on the free plan', async () => {
  await openSample('/batches/coppa/compare', 'free');
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Weight loss/ })).toBeNull();
});
