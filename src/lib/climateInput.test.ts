import { getInitialClimateSelection } from './climateInput';

it.each([
  [null, ['a', 'b']],
  [['b'], ['b']],
  [['b', 'finished'], ['b']],
  [['finished'], ['a', 'b']],
])('getInitialClimateSelection maps lastBatchIds %j to %j', (lastBatchIds, expectedIds) => {
  expect(getInitialClimateSelection(['a', 'b'], lastBatchIds)).toEqual(expectedIds);
});
