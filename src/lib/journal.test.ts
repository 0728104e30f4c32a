import { mergeJournal } from './journal';

const NO_RECORDS = { notes: [], completions: [], adjustments: [], stageEvents: [] };

function listIds(records) {
  return mergeJournal({ ...NO_RECORDS, ...records }).map(({ record }) => record.id);
}

it('orders the four kinds of entry in one timeline, newest first', () => {
  const records = {
    notes: [{ id: 'note', writtenAt: '2027-01-02T10:00:00.000Z' }],
    completions: [{ id: 'completion', completedAt: '2027-01-04T10:00:00.000Z' }],
    adjustments: [{ id: 'adjustment', takenAt: '2027-01-01T10:00:00.000Z' }],
    stageEvents: [{ id: 'stage', at: '2027-01-03T10:00:00.000Z' }],
  };

  expect(listIds(records)).toEqual(['completion', 'stage', 'note', 'adjustment']);
});

it('puts the later of two stage moves with equal times first', () => {
  const at = '2027-01-03T10:00:00.000Z';

  expect(
    listIds({
      stageEvents: [
        { id: 'aging', at },
        { id: 'ready', at },
      ],
    }),
  ).toEqual(['ready', 'aging']);
});
