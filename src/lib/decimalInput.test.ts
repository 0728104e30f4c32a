import fc from 'fast-check';

import { parseDecimal, toggleSign } from './decimalInput';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (separator) => {
  it.each([
    ['935,5', 935.5],
    ['935.5', 935.5],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    [' 1 234,5 ', 1234.5],
    ['1\u202f234,5', 1234.5],
    ["1'234.5", 1234.5],
    ['1,234,567', 1234567],
    ['0,800', 0.8],
    ['0.800', 0.8],
    ['1234,567', 1234.567],
    ['.5', 0.5],
    ['12.', 12],
    ['−3', -3],
    ['+4', 4],
    ['0', 0],
    ['-0', 0],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, separator)).toBe(expectedValue);
  });

  it.each([
    '',
    ' ',
    '12abc',
    '1.2.3',
    '1e3',
    '-',
    '.',
    '--3',
    '1 2',
    '1,23,4',
    '0x10',
    'Infinity',
    '1.234.5',
    '2²',
    '1½',
  ])('returns null for "%s"', (text) => {
    expect(parseDecimal(text, separator)).toBeNull();
  });

  it('returns null for more than 32 characters', () => {
    expect(parseDecimal('1'.repeat(100_000), separator)).toBeNull();
  });

  it('returns null or a finite number for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d., '+-]{0,12}$/), (text) => {
        expect(Number.isFinite(parseDecimal(text, separator) ?? 0)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it.each([
  ['1,800', '.', 1800],
  ['1.800', ',', 1800],
  ['1.800', '.', 1.8],
  ['1,800', ',', 1.8],
] as const)(
  'reads "%s" with the decimal separator "%s" as %d',
  (text, separator, expectedValue) => {
    expect(parseDecimal(text, separator)).toBe(expectedValue);
  },
);

it.each([
  ['4', '-4'],
  ['-4', '4'],
  ['−4', '4'],
  ['', '-'],
])('toggles the sign of "%s" to "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
