import { fireEvent, screen } from 'expo-router/testing-library';

import { completeReminders } from '@/state/reminders/completionWrites';

import { createRuleFixture } from '../support/reminderFixtures';
import { pressButton, pressByRole, renderApp, settleApp } from '../support/renderApp';
import { DEFAULT_NOW, setNow } from '../support/time';
import { createAppWithBatches, failNthInsert } from '../support/todayFixtures';

const MARK_TURNS_DONE = 'Mark all done: Turn the wheel';
const FIRST_TURN = 'Done: Turn the wheel, Batch 01';

async function renderToday(options: Parameters<typeof createAppWithBatches>[0]) {
  const context = await createAppWithBatches(options);
  await renderApp(context.device, '/today');
  return context;
}

describe('Mark all done', () => {
  it('completes 6 turns in 1 tap', async () => {
    const { testDatabase } = await renderToday({ batchCount: 6, rule: {} });

    await pressButton(MARK_TURNS_DONE);

    expect(testDatabase.listRows('reminderCompletions')).toHaveLength(6);
    expect(screen.getByRole('heading', { name: 'All done for today' })).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const { testDatabase } = await renderToday({ batchCount: 3, rule: {} });

    await pressButton(MARK_TURNS_DONE);
    await pressButton('Undo');

    expect(testDatabase.listRows('reminderCompletions')).toEqual([]);
    expect(screen.getByRole('heading', { name: '3 tasks to go' })).toBeOnTheScreen();
  });

  it('covers the rows beyond the first page', async () => {
    const { testDatabase } = await renderToday({ batchCount: 15, rule: {} });

    await pressButton(MARK_TURNS_DONE);

    expect(testDatabase.listRows('reminderCompletions')).toHaveLength(15);
  });

  it('saves nothing and says so when the write fails partway', async () => {
    const { testDatabase } = await renderToday({ batchCount: 6, rule: {} });
    const expectedTables = testDatabase.dumpTables();
    failNthInsert(testDatabase, 'reminderCompletions', 4);

    await pressButton(MARK_TURNS_DONE);

    expect(testDatabase.dumpTables()).toEqual(expectedTables);
    expect(screen.getByText(/could not be saved, so nothing has changed/)).toBeOnTheScreen();
  });
});

describe('a task row', () => {
  it('stays in its group as done after one tap', async () => {
    await renderToday({ batchCount: 2, rule: {} });

    await pressByRole('checkbox', FIRST_TURN);

    expect(screen.getByRole('checkbox', { name: FIRST_TURN })).toBeChecked();
    expect(screen.getByText('Done at 18:04')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('is pending again when it is unchecked', async () => {
    const { testDatabase } = await renderToday({ batchCount: 1, rule: {} });

    await pressByRole('checkbox', FIRST_TURN);
    await pressByRole('checkbox', FIRST_TURN);

    expect(screen.getByRole('checkbox', { name: FIRST_TURN })).not.toBeChecked();
    expect(testDatabase.listRows('reminderCompletions')).toEqual([]);
  });

  it('shows how late it is and when it was last done', async () => {
    setNow('2027-01-08T09:00:00Z');
    const { app, device, batches } = await createAppWithBatches({ batchCount: 1 });
    const occurrenceAt = '2027-01-08T08:00:00.000Z';
    const rule = await createRuleFixture(app, batches[0].id, { nextAt: occurrenceAt });
    await completeReminders(app, [{ ruleId: rule.id, occurrenceAt }]);
    setNow(DEFAULT_NOW);

    await renderApp(device, '/today');

    const name = 'Batch 01, 2 days late, Last turned 3 days ago';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('skips to the next occurrence by tap, without a completion', async () => {
    const { testDatabase } = await renderToday({ batchCount: 1, rule: {} });

    await pressButton(/^Batch 01,/);
    await pressButton('Skip: Turn the wheel, Batch 01');

    expect(testDatabase.listRows('reminderRules')[0].nextAt).toBe('2027-01-12T08:00:00.000Z');
    expect(testDatabase.listRows('reminderCompletions')).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Nothing due today' })).toBeOnTheScreen();
  });

  it('skips by accessibility action', async () => {
    await renderToday({ batchCount: 1, rule: {} });

    fireEvent(screen.getByRole('button', { name: /^Batch 01,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'skip' },
    });
    await settleApp();

    expect(screen.getByText('Skipped. Next time: Tomorrow, 08:00')).toBeOnTheScreen();
  });
});

describe('the tab', () => {
  it('counts the pending tasks in its label', async () => {
    await renderToday({ batchCount: 3, rule: {} });

    await pressByRole('checkbox', FIRST_TURN);

    expect(screen.getByRole('tab', { name: 'Today, 2 tasks to go' })).toBeOnTheScreen();
  });

  it('shows the rest of a large group after Show more', async () => {
    await renderToday({ batchCount: 13, rule: {} });
    expect(screen.queryByText('Batch 13')).toBeNull();

    await pressButton('Show more (1): Turn the wheel');

    expect(screen.getByText('Batch 13')).toBeOnTheScreen();
  });

  it('lists a task of the next 7 days', async () => {
    const rule = { task: 'weigh', nextAt: '2027-01-14T09:00:00.000Z', repeatDays: 7 } as const;
    await renderToday({ batchCount: 3, rule });

    expect(screen.getByText('Thu 14 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Weigh in · Batch 01 and 2 more')).toBeOnTheScreen();
  });

  it('leads to the reminder form when no reminder exists', async () => {
    const { batches } = await renderToday({ batchCount: 1 });
    expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen();

    await pressButton('Add a reminder to Batch 01');

    expect(screen).toHavePathname(`/batches/${batches[0].id}/reminder`);
  });

  it('leads to New batch when no batch exists', async () => {
    await renderToday({ batchCount: 0 });

    await pressButton('Start batch');

    expect(screen).toHavePathname('/batches/new');
  });

  it('loads again on Retry after a failed read', async () => {
    const { device, testDatabase } = await createAppWithBatches({ batchCount: 1, rule: {} });
    testDatabase.failStatements(/"occurrences"/);
    await renderApp(device, '/today');
    testDatabase.clearFailure();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: '1 task to go' })).toBeOnTheScreen();
  });
});
