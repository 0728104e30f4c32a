import { listUpcomingDays, type SharedSchedule } from './todayUpcoming';

function createSchedule(overrides: Partial<SharedSchedule> = {}): SharedSchedule {
  return {
    task: 'turn',
    customText: null,
    nextAt: '2027-01-12T08:00:00.000Z',
    timeOfDay: '08:00',
    repeatDays: null,
    endsOn: null,
    batchName: 'Brie',
    ruleCount: 1,
    ...overrides,
  };
}

it('lists an overdue repeating rule on its days from tomorrow to day 7', () => {
  const schedule = createSchedule({ nextAt: '2027-01-09T08:00:00.000Z', repeatDays: 3 });

  const dates = listUpcomingDays([schedule], new Date()).map(({ date }) => date);

  expect(dates).toEqual(['2027-01-12', '2027-01-15', '2027-01-18']);
});

it('sums ruleCount over the schedules of one task', () => {
  const schedules = [createSchedule({ ruleCount: 2 }), createSchedule({ batchName: 'Tomme' })];

  expect(listUpcomingDays(schedules, new Date())[0].tasks).toEqual([
    { task: 'turn', customText: null, batchName: 'Brie', ruleCount: 3 },
  ]);
});

it.each([
  [['Oil', 'Oil'], 'Oil'],
  [['Oil', 'Brush'], null],
])('merges the custom texts %j to %j', (texts, expectedText) => {
  const schedules = texts.map((customText) => createSchedule({ task: 'custom', customText }));

  expect(listUpcomingDays(schedules, new Date())[0].tasks[0].customText).toBe(expectedText);
});
