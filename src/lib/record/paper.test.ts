import { getContentSize, getPaper } from './paper';

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('chooses for the region %s the paper %s', (regionCode, expectedName) => {
  expect(getPaper(regionCode).name).toBe(expectedName);
});

it.each(['US', 'GB'])('fills at most 85%% of the paper height in the region %s', (regionCode) => {
  const paper = getPaper(regionCode);

  expect(getContentSize(paper).height * 0.75).toBeLessThanOrEqual(paper.height * 0.85);
});
