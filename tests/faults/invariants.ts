import { findOccurrenceAfter } from '@/lib/reminderSchedule';
import { NEXT_STAGES } from '@/lib/stages';

import { loadBatch } from '../support/fixtures';

function expectStageOrder({ listRows }) {
  const events = listRows('stageEvents');
  for (const batch of listRows('batches')) {
    let stage = null;
    let time = '';
    for (const event of events.filter(({ batchId }) => batchId === batch.id)) {
      expect(event).toMatchObject({
        fromStage: stage,
        toStage: stage ? NEXT_STAGES[stage] : 'prep',
      });
      expect(event.at >= time).toBe(true);
      ({ toStage: stage, at: time } = event);
    }
    expect(batch).toMatchObject({ stage, stageChangedAt: time });
  }
}

function listActiveRules({ runSql }) {
  return runSql(`select rule.*, batch.name, batch.stage from reminderRules as rule
    join batches as batch on batch.id = rule.batchId where rule.active`);
}

function expectNotificationsToMatch({ scheduler, testDatabase }) {
  const rules = listActiveRules(testDatabase);
  const expectedTimes = rules
    .map((rule) => [rule.id, findOccurrenceAfter(rule, new Date())?.toISOString()])
    .filter(([, time]) => time !== undefined);
  // The list is sorted soonest first, so the reversed entries leave the soonest of each rule.
  const pendingTimes = scheduler.pending.map(({ ruleId, occurrenceAt }) => [ruleId, occurrenceAt]);

  expect(rules.filter(({ stage }) => stage === 'finished')).toEqual([]);
  expect(Object.fromEntries(pendingTimes.toReversed())).toEqual(Object.fromEntries(expectedTimes));
  expect(new Set(pendingTimes.map(String)).size).toBe(pendingTimes.length);
  expect(pendingTimes.length).toBeLessThan(64);
}

function expectCalendarToMatch({ calendar, testDatabase }) {
  const storedIds = testDatabase.listRows('reminderRules').map((rule) => rule.calendarEventId);
  const copiedRules = listActiveRules(testDatabase).filter((rule) => rule.copyToCalendar);

  expect(calendar.events.map(({ id }) => id).sort()).toEqual(storedIds.filter(Boolean).sort());
  for (const rule of copiedRules) {
    expect(calendar.events.filter(({ ruleId }) => ruleId === rule.id)).toMatchObject([
      { title: expect.stringContaining(rule.name), repeatDays: rule.repeatDays },
    ]);
  }
  expect(testDatabase.listRows('calendarRemovals')).toEqual([]);
}

async function expectWidgetToMatch(app, { widgets, testDatabase }) {
  const isPaid = app.settingsStore.getState().entitlement !== 'free';
  const agingBatches = testDatabase.listRows('batches').filter(({ stage }) => stage === 'aging');
  const { rows } = widgets.snapshot[0].content;

  expect(rows).toHaveLength(isPaid ? Math.min(agingBatches.length, 3) : 0);
  for (const row of rows) {
    const batch = await loadBatch(app, row.url.split('/').at(-1));
    const lossPct = batch.weightStatus?.lossPct ?? null;
    expect(batch).toMatchObject({ name: row.name, stage: 'aging' });
    expect(row.lossText.replace('−', '-')).toBe(lossPct === null ? '—' : `${lossPct.toFixed(1)}%`);
  }
}

/** What must hold whenever the background tasks are idle and no device call is failing. */
export async function expectInvariants(app, device) {
  expect(device.testDatabase.runSql('PRAGMA foreign_key_check')).toEqual([]);
  expectStageOrder(device.testDatabase);
  expectNotificationsToMatch(device);
  expectCalendarToMatch(device);
  await expectWidgetToMatch(app, device);
}
