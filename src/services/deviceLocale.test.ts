import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const US_LOCALE = {
  regionCode: 'US',
  decimalSeparator: '.',
  temperatureUnit: 'fahrenheit',
  measurementSystem: 'us',
};
const FRENCH_LOCALE = {
  regionCode: 'FR',
  decimalSeparator: ',',
  temperatureUnit: 'celsius',
  measurementSystem: 'metric',
};

beforeEach(() => getCalendars.mockReturnValue([{ uses24hourClock: false }]));

it('returns ounces, Fahrenheit and the 12-hour clock for the United States', () => {
  getLocales.mockReturnValue([US_LOCALE]);
  expect(getDeviceLocale()).toEqual({
    regionCode: 'US',
    decimalSeparator: '.',
    uses24HourClock: false,
    tempUnit: 'F',
    weightUnit: 'oz',
  });
});

it('reads the first preferred locale', () => {
  getLocales.mockReturnValue([FRENCH_LOCALE, US_LOCALE]);
  expect(getDeviceLocale()).toMatchObject({
    regionCode: 'FR',
    decimalSeparator: ',',
    tempUnit: 'C',
    weightUnit: 'g',
  });
});

it('returns grams for the UK measurement system', () => {
  getLocales.mockReturnValue([{ ...US_LOCALE, regionCode: 'GB', measurementSystem: 'uk' }]);
  expect(getDeviceLocale().weightUnit).toBe('g');
});

it('returns a period for the Arabic decimal separator', () => {
  getLocales.mockReturnValue([{ ...FRENCH_LOCALE, decimalSeparator: '\u066b' }]);
  expect(getDeviceLocale().decimalSeparator).toBe('.');
});

it('returns metric units and the 24-hour clock when the phone reports null', () => {
  getLocales.mockReturnValue([
    { regionCode: null, decimalSeparator: null, temperatureUnit: null, measurementSystem: null },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
  expect(getDeviceLocale()).toEqual({
    regionCode: null,
    decimalSeparator: '.',
    uses24HourClock: true,
    tempUnit: 'C',
    weightUnit: 'g',
  });
});
