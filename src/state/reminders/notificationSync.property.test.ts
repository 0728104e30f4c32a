import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { listActiveSchedules } from '@/db/reminderRules';
import { MS_PER_MINUTE, toLocalDate } from '@/lib/dates';

import { emitAppState } from '../../../tests/support/appState';
import {
  completeRuleFixture,
  createBatchApp,
  createRuleFixture,
  launchReminderSync,
} from '../../../tests/support/reminderFixtures';
import { flushTasks, setNow, setTimeZone } from '../../../tests/support/time';

const SEED = 20270111;
const MINUTES_PER_DAY = 1440;
const IOS_LIMIT = 64;
const COVERED_RULE_COUNT = 60;

const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
);

const ruleArbitrary = fc.record({
  offsetMinutes: fc.integer({ min: -20 * MINUTES_PER_DAY, max: 20 * MINUTES_PER_DAY }),
  repeatDays: fc.option(fc.integer({ min: 1, max: 60 })),
  durationDays: fc.option(fc.integer({ min: 0, max: 90 }), { freq: 2 }),
});

const stepArbitrary = fc.oneof(
  fc.record({ doneIndex: fc.nat() }),
  fc.record({ timeZone: timeZoneArbitrary }),
  fc.record({ elapsedMinutes: fc.integer({ min: 1, max: 15 * MINUTES_PER_DAY }) }),
  fc.record({ addedRule: ruleArbitrary }),
);

const scenarioArbitrary = fc.record({
  // Each date is shortly before a change to or from daylight saving.
  startAt: fc.constantFrom('2027-03-10T12:00:00Z', '2027-03-26T23:30:00Z', '2027-10-29T06:00:00Z'),
  timeZone: timeZoneArbitrary,
  rules: fc.oneof(
    fc.array(ruleArbitrary, { maxLength: 8 }),
    fc.array(ruleArbitrary, { minLength: 55, maxLength: 110, size: 'max' }),
  ),
  steps: fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }),
});

function addRule(app, batchId: string, { offsetMinutes, repeatDays, durationDays }) {
  const firstTime = new Date(Date.now() + offsetMinutes * MS_PER_MINUTE);
  const endsOn = durationDays === null ? null : toLocalDate(addDays(firstTime, durationDays));
  return createRuleFixture(app, batchId, { nextAt: firstTime.toISOString(), repeatDays, endsOn });
}

/** Steps through the dates one by one, so that it shares no arithmetic with the code under test. */
function findExpectedOccurrence({ nextAt, timeOfDay, repeatDays, endsOn }): string | null {
  for (let noon = new Date(`${toLocalDate(nextAt)}T12:00`); ; noon = addDays(noon, repeatDays)) {
    const date = toLocalDate(noon);
    if (endsOn !== null && date > endsOn) return null;
    const occurrence = new Date(`${date}T${timeOfDay}`);
    if (occurrence > new Date()) return occurrence.toISOString();
    if (repeatDays === null) return null;
  }
}

async function expectValidQueue(app, { pending }) {
  const ruleDates = pending.map(
    ({ ruleId, occurrenceAt }) => `${ruleId} ${lightFormat(occurrenceAt, 'yyyy-MM-dd')}`,
  );
  expect(new Set(ruleDates).size).toBe(pending.length);
  expect(pending.filter(({ occurrenceAt }) => new Date(occurrenceAt) <= new Date())).toEqual([]);

  const expectedKeys = (await app.database.read(listActiveSchedules))
    .map((schedule) => [findExpectedOccurrence(schedule), schedule.id])
    .filter(([occurrenceAt]) => occurrenceAt !== null)
    .map((parts) => parts.join(' '))
    .sort()
    .slice(0, COVERED_RULE_COUNT);
  const pendingKeys = pending.map(({ occurrenceAt, ruleId }) => `${occurrenceAt} ${ruleId}`);
  expect(pendingKeys).toEqual(expect.arrayContaining(expectedKeys));
}

async function runStep(app, batchId: string, step) {
  if (step.addedRule) {
    await addRule(app, batchId, step.addedRule);
  } else if (step.doneIndex !== undefined) {
    const schedules = await app.database.read(listActiveSchedules);
    const schedule = schedules[step.doneIndex % schedules.length];
    if (schedule) await completeRuleFixture(app, schedule.id);
  } else {
    if (step.timeZone) setTimeZone(step.timeZone);
    else setNow(new Date(Date.now() + step.elapsedMinutes * MS_PER_MINUTE));
    emitAppState('active');
  }
  await flushTasks();
}

it('keeps the queue within 64, free of duplicates, and covering each next occurrence', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    setTimeZone(scenario.timeZone);
    setNow(scenario.startAt);
    const { app, batch, device } = await createBatchApp();
    const { scheduler } = device;
    const { schedule } = scheduler;
    let maxPendingCount = 0;
    scheduler.schedule = async (rule, occurrences) => {
      const notificationId = await schedule(rule, occurrences);
      maxPendingCount = Math.max(maxPendingCount, scheduler.pending.length);
      return notificationId;
    };
    for (const rule of scenario.rules) await addRule(app, batch.id, rule);

    const stopSync = await launchReminderSync(app);
    await expectValidQueue(app, scheduler);
    for (const step of scenario.steps) {
      await runStep(app, batch.id, step);
      await expectValidQueue(app, scheduler);
    }
    stopSync();
    // The renewal notice takes one entry.
    expect(maxPendingCount + 1).toBeLessThanOrEqual(IOS_LIMIT);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
