import { countAgeDays, countDaysInStage, getAgingProgress } from './stages';
import { setTimeZone } from '../../tests/support/time';

const AGING_BATCH = {
  stage: 'aging',
  startedAt: '2026-11-09',
  stageChangedAt: '2026-11-11T23:30:00.000Z',
  agingStartedAt: '2026-11-11T23:30:00.000Z',
  targetAgeDays: 90,
};

it('counts calendar days in the stage, not 24-hour periods', () => {
  expect(countDaysInStage(AGING_BATCH, new Date('2026-11-12T00:30:00Z'))).toBe(1);
});

it('counts days in prep from startedAt after a change of time zone', () => {
  const batch = {
    stage: 'prep',
    startedAt: '2027-01-10',
    stageChangedAt: '2027-01-10T00:00:00.000Z',
  };
  setTimeZone('America/Los_Angeles');

  expect(countDaysInStage(batch, new Date())).toBe(1);
});

it('stops the age of a finished batch', () => {
  expect(countAgeDays({ ...AGING_BATCH, stage: 'finished' }, new Date())).toBe(2);
});

it('gives day 61 of 90 with the date of day 90', () => {
  expect(getAgingProgress(AGING_BATCH, new Date())).toEqual({
    dayCount: 61,
    targetAgeDays: 90,
    targetDate: new Date('2027-02-09T23:30:00Z'),
  });
});

it('has no aging progress before the move to aging', () => {
  expect(getAgingProgress({ ...AGING_BATCH, agingStartedAt: null }, new Date())).toBeNull();
});
