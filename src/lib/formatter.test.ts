import { createTestFormatter } from '../../tests/support/formatter';
import { setTimeZone } from '../../tests/support/time';

describe('figures', () => {
  it.each([
    ['g', 1162, '1,162 g'],
    ['g', 935.5, '935.5 g'],
    ['kg', 1619, '1.619 kg'],
    ['oz', 150.25, '5.3 oz'],
    ['lb_oz', 907, '2 lb 0 oz'],
    ['lb_oz', 1984.47, '4 lb 6 oz'],
    ['lb_oz', 150.25, '5.3 oz'],
  ])('formats in the unit %s %d g as "%s"', (weightUnit, weightG, expectedText) => {
    expect(createTestFormatter({ weightUnit }).formatWeight(weightG)).toBe(expectedText);
  });

  it('swaps both separators where the decimal separator is a comma', () => {
    expect(createTestFormatter({ decimalSeparator: ',' }).formatWeight(1234.5)).toBe('1.234,5 g');
  });

  it.each([
    [10, '10.0%'],
    [-2.5, '−2.5%'],
    [null, '—'],
  ])('formats the loss %s as "%s"', (lossPct, expectedText) => {
    expect(createTestFormatter().formatLoss(lossPct)).toBe(expectedText);
  });

  it('converts a temperature to °F', () => {
    expect(createTestFormatter({ tempUnit: 'F' }).formatTemperature(0)).toBe('32 °F');
  });

  it('formats pH with 2 decimals', () => {
    expect(createTestFormatter().formatPh(5.6)).toBe('5.60');
  });
});

describe('dates', () => {
  it('keeps the day of a date without time west of UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(createTestFormatter().formatDate('2027-04-20')).toBe('20 Apr 2027');
  });

  it.each([
    ['2027-01-11T08:00:00.000Z', 'Today, 08:00'],
    ['2027-01-10T23:59:00.000Z', 'Yesterday, 23:59'],
    ['2026-12-28T18:20:00.000Z', 'Mon 28 Dec, 18:20'],
    ['2026-01-28T18:20:00.000Z', '28 Jan 2026, 18:20'],
  ])('formats %s as "%s"', (time, expectedText) => {
    expect(createTestFormatter().formatDayAndTime(time, new Date())).toBe(expectedText);
  });

  it('puts the month first and uses a 12-hour clock for such a locale', () => {
    const formatter = createTestFormatter({ regionCode: 'US', uses24HourClock: false });

    expect(formatter.formatDayAndTime('2027-01-04T18:05:00.000Z', new Date())).toBe(
      'Mon Jan 4, 6:05 PM',
    );
  });

  it.each([
    ['2027-01-10', 'yesterday'],
    ['2027-01-04', '7 days ago'],
  ])('describes %s as "%s" without Intl.PluralRules', (date, expectedText) => {
    expect(createTestFormatter().formatDaysAgo(date, new Date())).toBe(expectedText);
  });
});
