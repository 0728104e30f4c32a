import { listComparableBatches } from './curveData';
import { insertSampleData } from '../../dev/seed/sampleData';
import { createWeighedBatchFixture, DRYING_WEIGHINGS } from '../../tests/support/curveFixtures';
import { createTestApp } from '../../tests/support/testDevice';

async function listNames(app, batch, searchText = '') {
  const batches = await app.database.read((db) => listComparableBatches(db, batch, searchText, 20));
  return batches.map(({ name }) => name);
}

it('lists the same recipe first, then the same kind, newest first', async () => {
  const { app } = await createTestApp();
  await app.database.runTransaction((db) => insertSampleData(db, new Date()));
  const coppa = { id: 'coppa', recipeId: 'recipe-coppa', kind: 'charcuterie' };
  expect(await listNames(app, coppa)).toEqual([
    'Spring coppa',
    'Saucisson',
    'Lamb prosciutto',
    'Farmhouse cheddar',
    'Washed tomme',
    'Comté-style wheel',
  ]);
});

it('omits a batch with one weight reading', async () => {
  const { app } = await createTestApp({ plan: 'pro' });
  const batch = await createWeighedBatchFixture(app, DRYING_WEIGHINGS);
  await createWeighedBatchFixture(app, DRYING_WEIGHINGS.slice(0, 1), { name: 'One' });
  await createWeighedBatchFixture(app, DRYING_WEIGHINGS.slice(0, 2), { name: 'Two' });
  expect(await listNames(app, batch)).toEqual(['Two']);
});

it('matches searchText without case or accents', async () => {
  const { app } = await createTestApp({ plan: 'pro' });
  const batch = await createWeighedBatchFixture(app, DRYING_WEIGHINGS);
  await createWeighedBatchFixture(app, DRYING_WEIGHINGS, { name: 'Comté' });
  await createWeighedBatchFixture(app, DRYING_WEIGHINGS, { name: 'Gouda' });
  expect(await listNames(app, batch, 'COMTE')).toEqual(['Comté']);
});
