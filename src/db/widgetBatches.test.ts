import { listWidgetBatches } from './widgetBatches';
import { insertLargeData } from '../../dev/seed/largeData';
import { createBatchFixture } from '../../tests/support/fixtures';
import { createRuleFixture } from '../../tests/support/reminderFixtures';
import { createTestApp } from '../../tests/support/testDevice';

/** Each entry is a name, the days of January on which its rules are due, and a stage. */
async function listNames(batchEntries: [string, number[], string?][]) {
  const { app } = await createTestApp({ plan: 'pro' });
  for (const [name, dueDays, stage = 'aging'] of batchEntries) {
    const { id } = await createBatchFixture(app, { name, stage });
    for (const day of dueDays) {
      await createRuleFixture(app, id, { nextAt: `2027-01-${day}T08:00:00.000Z` });
    }
  }
  return (await app.database.read(listWidgetBatches)).map(({ name }) => name);
}

it('lists the three batches with the soonest tasks, soonest first', async () => {
  const names = await listNames([
    ['A', [20]],
    ['B', [15]],
    ['C', [25, 12]],
    ['D', [13]],
  ]);
  expect(names).toEqual(['C', 'D', 'B']);
});

it('counts a batch with several early tasks once', async () => {
  const names = await listNames([
    ['A', [12, 12, 13]],
    ['None', []],
    ['B', [20]],
    ['C', [21]],
  ]);
  expect(names).toEqual(['A', 'B', 'C']);
});

it('fills the remaining rows with batches that have no task', async () => {
  const names = await listNames([
    ['A', []],
    ['B', []],
    ['C', []],
    ['D', [20]],
  ]);
  expect(names).toEqual(['D', 'A', 'B']);
});

it('omits batches that are not aging', async () => {
  const names = await listNames([
    ['A', [12], 'prep'],
    ['B', [12], 'ready'],
    ['C', [], 'finished'],
    ['D', [20]],
  ]);
  expect(names).toEqual(['D']);
});

it('finds the batches through indexes, without scanning a table', async () => {
  const { app, testDatabase } = await createTestApp({ plan: 'pro' });
  await app.database.runTransaction((db) =>
    insertLargeData(db, { batchCount: 2, readingCount: 2 }, new Date()),
  );
  await createBatchFixture(app, { name: 'Without a task', stage: 'aging' });
  testDatabase.statements.length = 0;
  await app.database.read(listWidgetBatches);

  const queryPlan = testDatabase.statements
    .flatMap((statement) => testDatabase.runSql(`explain query plan ${statement}`))
    .map(({ detail }) => detail)
    .join('\n');
  expect(queryPlan).toContain('USING INDEX reminderRules_next');
  expect(queryPlan).not.toContain('SCAN');
});
