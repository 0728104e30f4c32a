import { randomUUID } from 'expo-crypto';

import { createDeviceAuthentication } from './authentication/deviceAuthentication';
import { createStoreBilling } from './billing/storeBilling';
import { createDeviceCalendar } from './calendar/deviceCalendar';
import { systemClock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceLocale } from './deviceLocale';
import { createKeyValueStore } from './keyValueStore';
import { createDeviceScheduler } from './notifications/deviceScheduler';
import { createDevicePdf } from './pdf/devicePdf';
import type { Services } from './services';
import { connectSqlite } from './sqlite';
import { createDeviceWidgets } from './widgets/deviceWidgets';

export function createDeviceServices(): Services {
  const keyValueStore = createKeyValueStore();
  return {
    connectDatabase: () => connectSqlite('rindbook.db'),
    createId: randomUUID,
    keyValueStore,
    clock: systemClock,
    locale: getDeviceLocale(),
    billing: createStoreBilling(),
    scheduler: createDeviceScheduler(),
    calendar: createDeviceCalendar(),
    authentication: createDeviceAuthentication(),
    pdf: createDevicePdf(),
    widgets: createDeviceWidgets(keyValueStore),
    DateTimePicker,
  };
}
