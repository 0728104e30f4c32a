import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/model';

export function getDeviceLocale(): DeviceLocale {
  const [{ regionCode, decimalSeparator, temperatureUnit, measurementSystem }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    regionCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock ?? true,
    tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    weightUnit: measurementSystem === 'us' ? 'oz' : 'g',
  };
}
