import { completeTaskGroup, logClimate } from './todayWrites';
import { createRuleFixture } from '../../../tests/support/reminderFixtures';
import { DEFAULT_NOW, setNow } from '../../../tests/support/time';
import { createAppWithBatches } from '../../../tests/support/todayFixtures';

describe('completeTaskGroup', () => {
  const DUE_TURNS = { task: 'turn', isLater: false } as const;

  it('leaves other tasks and the later occurrences of the same task', async () => {
    const { app, batches } = await createAppWithBatches({ batchCount: 1 });
    const dueRule = await createRuleFixture(app, batches[0].id);
    await createRuleFixture(app, batches[0].id, { nextAt: '2027-01-11T20:00:00.000Z' });
    await createRuleFixture(app, batches[0].id, { task: 'wash_rind' });

    const changes = await completeTaskGroup(app, DUE_TURNS, new Date());

    expect(changes.map(({ previousRule }) => previousRule.id)).toEqual([dueRule.id]);
  });

  it('leaves a task that became due after loadedAt', async () => {
    const rule = { nextAt: '2027-01-11T18:05:00.000Z' };
    const { app } = await createAppWithBatches({ batchCount: 1, rule });
    setNow('2027-01-11T18:05:01Z');

    expect(await completeTaskGroup(app, DUE_TURNS, new Date(DEFAULT_NOW))).toEqual([]);
  });
});

describe('logClimate', () => {
  async function createClimateContext() {
    const rule = { task: 'check_humidity' } as const;
    const context = await createAppWithBatches({ batchCount: 2, rule });
    const batchIds = [context.batches[0].id];
    return { ...context, input: { takenAt: DEFAULT_NOW, tempC: 0, humidityPct: 0, batchIds } };
  }

  it('completes the checks of the chosen batches only', async () => {
    const { app, input } = await createClimateContext();

    const { ruleChanges } = await logClimate(app, input);

    expect(ruleChanges.map(({ previousRule }) => previousRule.batchId)).toEqual(input.batchIds);
  });

  it.each([
    ['has no humidity', { humidityPct: null }],
    ['is dated before today', { takenAt: '2027-01-10T18:00:00.000Z' }],
  ])('completes no check when the entry %s', async (_description, overrides) => {
    const { app, input } = await createClimateContext();

    const { readingIds, ruleChanges } = await logClimate(app, { ...input, ...overrides });

    expect(readingIds).toHaveLength(1);
    expect(ruleChanges).toEqual([]);
  });

  it('refuses humidity 120 without naming a batch', async () => {
    const { app, input } = await createClimateContext();

    await expect(logClimate(app, { ...input, humidityPct: 120 })).rejects.toMatchObject({
      fieldErrors: { humidityPct: 'Humidity must be 0–100' },
    });
  });

  it('keeps the previous selection when the write fails', async () => {
    const { app, input } = await createClimateContext();

    await expect(logClimate(app, { ...input, batchIds: ['deleted'] })).rejects.toThrow('No batch');

    expect(app.settingsStore.getState().climateBatchIds).toBeNull();
  });
});
