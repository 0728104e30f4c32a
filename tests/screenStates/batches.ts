import type { ScreenState } from './screenState';
import { clickButton, fillField } from '../support/preview';

const SAMPLE = 'scenario=sample&plan=pro';

async function scrollDown(page, distance = 5000) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

export const batchesStates: ScreenState[] = [
  { name: 'first-launch', url: '/', expectedText: 'Before you start' },
  {
    name: 'batches-empty',
    url: '/',
    prepare: (page) => clickButton(page, 'I understand'),
    expectedText: 'No batches yet',
  },
  { name: 'batches', url: `/?${SAMPLE}`, expectedText: 'Farmhouse cheddar' },
  {
    name: 'batches-finished',
    url: `/?${SAMPLE}`,
    async prepare(page) {
      await page.getByText('Farmhouse cheddar').waitFor();
      await scrollDown(page);
      await clickButton(page, /^Finished \(/);
      await page.getByText('Spring coppa').waitFor();
      await scrollDown(page);
    },
    expectedText: 'Spring coppa',
  },
  {
    name: 'batches-search',
    url: `/?${SAMPLE}`,
    async prepare(page) {
      await clickButton(page, 'Search');
      await fillField(page, 'Search batches', 'coppa');
    },
    expectedText: 'Spring coppa',
  },
  {
    name: 'batches-search-empty',
    url: `/?${SAMPLE}`,
    async prepare(page) {
      await clickButton(page, 'Search');
      await fillField(page, 'Search batches', 'stilton');
    },
    expectedText: 'No batch matches',
  },
  { name: 'batch-new', url: `/batches/new?${SAMPLE}`, expectedText: 'New batch' },
  {
    name: 'batch-new-errors',
    url: `/batches/new?${SAMPLE}`,
    async prepare(page) {
      await fillField(page, 'Target loss', '90');
      await clickButton(page, 'Start batch');
    },
    expectedText: 'Enter a name',
  },
  {
    name: 'batch-edit-discard',
    url: `/batches/coppa/edit?${SAMPLE}`,
    async prepare(page) {
      await fillField(page, 'Name', 'Coppa di testa');
      await clickButton(page, 'Close');
    },
    expectedText: 'Discard your changes?',
  },
  { name: 'batch-readings', url: `/batches/coppa?${SAMPLE}`, expectedText: '1,162 g' },
  {
    name: 'batch-readings-adjusted',
    url: `/batches/lamb?${SAMPLE}`,
    async prepare(page) {
      await page.getByText('1,779 g').waitFor();
      await scrollDown(page);
    },
    expectedText: /Coating added/,
  },
  { name: 'batch-target-age', url: `/batches/tomme?${SAMPLE}`, expectedText: /Day 61 of 90/ },
  {
    name: 'batch-no-readings',
    url: `/batches/camembert?${SAMPLE}`,
    expectedText: 'No readings yet',
  },
  {
    name: 'batch-finished',
    url: `/batches/spring-coppa?tab=notes&${SAMPLE}`,
    expectedText: 'Reopen',
  },
  {
    name: 'batch-journal',
    url: `/batches/coppa?tab=notes&${SAMPLE}`,
    async prepare(page) {
      await page.getByText('Batch notes').waitFor();
      await scrollDown(page, 520);
    },
    expectedText: /Small blue spot/,
  },
  { name: 'batch-menu', url: '/batches/coppa/menu?scenario=sample', expectedText: 'Export PDF' },
  { name: 'batch-delete', url: `/batches/coppa/delete?${SAMPLE}`, expectedText: 'Keep it' },
  { name: 'batch-deleted', url: `/batches/unknown?${SAMPLE}`, expectedText: 'This batch is gone' },
  { name: 'stage-aging', url: `/batches/camembert/stage?${SAMPLE}`, expectedText: 'Move to aging' },
  { name: 'stage-finished', url: `/batches/saucisson/stage?${SAMPLE}`, expectedText: 'Rating' },
  { name: 'stage-reopen', url: `/batches/comte/stage?${SAMPLE}`, expectedText: 'Reopen batch' },
  {
    name: 'reading-add',
    url: `/batches/coppa/reading?${SAMPLE}`,
    async prepare(page) {
      await fillField(page, 'Temperature', '12.5');
      await fillField(page, 'Humidity', '76');
      await fillField(page, 'Weight', '1150');
    },
    expectedText: '28.1% loss',
  },
  {
    name: 'reading-errors',
    url: `/batches/coppa/reading?${SAMPLE}`,
    async prepare(page) {
      await fillField(page, 'Humidity', '120');
      await clickButton(page, 'Save reading');
    },
    expectedText: 'Humidity must be 0–100',
  },
  {
    name: 'reading-unusual',
    url: `/batches/coppa/reading?${SAMPLE}`,
    async prepare(page) {
      await page.getByText(/^Last time/).waitFor();
      await fillField(page, 'Weight', '700');
      await clickButton(page, 'Save reading');
    },
    expectedText: 'Is 700 g right?',
  },
  {
    name: 'reading-deleted',
    url: `/batches/coppa?${SAMPLE}`,
    async prepare(page) {
      await clickButton(page, /1,162 g/);
      await clickButton(page, 'Delete reading');
    },
    expectedText: 'Reading deleted',
  },
  {
    name: 'reading-missing',
    url: `/batches/coppa/reading?readingId=unknown&${SAMPLE}`,
    expectedText: 'This is no longer here',
  },
  {
    name: 'adjustment',
    url: `/batches/coppa/adjustment?${SAMPLE}`,
    expectedText: 'I cut some off',
  },
  { name: 'journal-note', url: `/batches/coppa/note?${SAMPLE}`, expectedText: 'Save note' },
  { name: 'tasting', url: `/batches/comte/tasting?${SAMPLE}`, expectedText: 'Tasting note' },
  { name: 'settings', url: '/settings?scenario=sample', expectedText: 'Units' },
  {
    name: 'settings-end',
    url: `/settings?${SAMPLE}`,
    prepare: (page) => page.getByText(/^Rindbook \d/).scrollIntoViewIfNeeded(),
    expectedText: 'Your log stays on this phone',
  },
  { name: 'safety-notice', url: `/notice?${SAMPLE}`, expectedText: 'This is a craft log' },
  { name: 'unknown-route', url: `/cellar?${SAMPLE}`, expectedText: 'Nothing on this shelf' },
];
