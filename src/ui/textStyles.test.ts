import { getMaxFontScale } from './textStyles';

test('body text has no font scale limit', () => {
  expect(getMaxFontScale('body', { textScale: 1 })).toBeUndefined();
});

test('large controls count towards the limit of a variant', () => {
  expect(getMaxFontScale('figureLarge', { textScale: 1.25 })).toBe(1.2);
});

test('maxTextScale applies when it is lower than the limit of the variant', () => {
  expect(getMaxFontScale('title', { textScale: 1, maxTextScale: 1.3 })).toBe(1.3);
});

test('the limit is never below 1', () => {
  expect(getMaxFontScale('figureHero', { textScale: 1.25 })).toBe(1);
});
