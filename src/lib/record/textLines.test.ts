import fc from 'fast-check';

import { splitLines } from './textLines';

const STYLE = { fontSize: 10, lineHeight: 15 };

it('returns no lines for empty text', () => {
  expect(splitLines('', STYLE, 100)).toEqual([]);
});

it('breaks at line breaks and keeps empty lines', () => {
  expect(splitLines('one\n\ntwo', STYLE, 100)).toEqual(['one\n', '\n', 'two']);
});

it('breaks between words', () => {
  expect(splitLines('soaked sauce pans', STYLE, 80)).toEqual(['soaked sauce ', 'pans']);
});

it('breaks a word that is wider than the line', () => {
  expect(splitLines('W'.repeat(12), STYLE, 55)).toEqual(['WWWWW', 'WWWWW', 'WW']);
});

it.each(['👩🏽‍🍳', '🇫🇷', 'e\u0301'])('never breaks inside %s', (grapheme) => {
  expect(splitLines(grapheme.repeat(3), STYLE, 10)).toEqual([grapheme, grapheme, grapheme]);
});

it('loses no character of any text', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(' ', '\n', '\r', 'a'),
    ),
    size: 'medium',
  });
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 5, max: 700 }), (text, width) => {
      expect(splitLines(text, STYLE, width).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
