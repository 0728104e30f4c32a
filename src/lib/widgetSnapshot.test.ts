import fc from 'fast-check';

import { MS_PER_DAY } from './dates';
import { getCurrentContent } from './widgetSnapshot';
import { setTimeZone } from '../../tests/support/time';
import {
  createContentFixture,
  createSnapshotFixture,
  createWidgetBatch,
} from '../../tests/support/widgets';

function createRow(overrides) {
  return createContentFixture({ batches: [createWidgetBatch(overrides)] }).rows[0];
}

function createBatchDueAt(nextAt: string) {
  return createWidgetBatch({ nextRule: { task: 'turn', customText: null, nextAt } });
}

describe('content', () => {
  it('gives a batch its loss, target, next task and link', () => {
    expect(createRow({})).toMatchObject({
      url: 'rindbook://batches/coppa',
      name: 'Coppa',
      lossText: '27.4%',
      lossCaption: 'of 35%',
      taskText: 'Weigh in · Thu 14 Jan, 18:00',
      accessibilityLabel: 'Coppa, weight loss 27.4% of 35%, Weigh in, Thu 14 Jan, 18:00',
    });
  });

  it('describes a batch without a weight, a target or a task', () => {
    expect(createRow({ weightStatus: null, targetLossPct: null, nextRule: null })).toMatchObject({
      lossText: '—',
      lossCaption: 'weight loss',
      taskText: 'No task planned',
      accessibilityLabel: 'Coppa, weight loss not known yet, No task planned',
    });
  });

  it('keeps a name as typed', () => {
    const name = '<b>Brie</b> & "Co" / 100%_🧀';
    expect(createRow({ name }).name).toBe(name);
  });

  it('holds only the upgrade message and the paywall link on the free plan', () => {
    expect(createSnapshotFixture({ isPaid: false }).map(({ content }) => content)).toEqual([
      {
        title: 'Rindbook',
        message: 'Upgrade to show batches',
        url: 'rindbook://paywall?feature=widgets',
        rows: [],
      },
    ]);
  });

  it('holds the empty message without aging batches', () => {
    expect(createContentFixture({ batches: [] })).toMatchObject({
      message: 'No batches aging',
      url: 'rindbook://',
      rows: [],
    });
  });

  it('holds no null, which a property list cannot store', () => {
    expect(JSON.stringify(createSnapshotFixture())).not.toContain('null');
  });
});

describe('without a further publication', () => {
  it.each([
    ['2027-01-01T00:00', 'Thu 14 Jan, 18:00'],
    ['2027-01-12T23:59', 'Thu 14 Jan, 18:00'],
    ['2027-01-13T00:00', 'Tomorrow, 18:00'],
    ['2027-01-14T00:00', 'Today, 18:00'],
    ['2027-01-14T18:00', 'Due since 18:00'],
    ['2027-01-15T00:00', 'Due since 14 Jan'],
    ['2027-03-20T12:00', 'Due since 14 Jan'],
  ])('reads at %s "%s"', (time, expectedText) => {
    const content = getCurrentContent(createSnapshotFixture(), new Date(time));
    expect(content.rows[0].dueText).toBe(expectedText);
  });

  it('has one entry for each change of text', () => {
    expect(createSnapshotFixture()).toHaveLength(5);
  });

  it('equals a fresh snapshot at any later time, across daylight saving', () => {
    setTimeZone('America/New_York');
    const now = new Date('2027-03-10T12:00:00Z');
    const createTimeArbitrary = (minDays: number) =>
      fc
        .integer({ min: minDays * MS_PER_DAY, max: 8 * MS_PER_DAY })
        .map((offsetMs) => new Date(now.getTime() + offsetMs));
    const dueTimes = fc.array(createTimeArbitrary(-3), { minLength: 1, maxLength: 3 });

    fc.assert(
      fc.property(dueTimes, createTimeArbitrary(0), (dueDates, viewedAt) => {
        const batches = dueDates.map((dueAt) => createBatchDueAt(dueAt.toISOString()));
        expect(getCurrentContent(createSnapshotFixture({ batches, now }), viewedAt)).toEqual(
          createContentFixture({ batches, now: viewedAt }),
        );
      }),
    );
  });
});
