import { createFormatter } from '@/lib/formatter';
import type { DeviceLocale } from '@/lib/model';

export const TEST_LOCALE: DeviceLocale = {
  regionCode: 'GB',
  decimalSeparator: '.',
  uses24HourClock: true,
  tempUnit: 'C',
  weightUnit: 'g',
};

export function createTestFormatter(overrides: Partial<DeviceLocale> = {}) {
  return createFormatter({ ...TEST_LOCALE, ...overrides });
}
