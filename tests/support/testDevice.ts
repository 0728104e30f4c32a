import type { DeviceLocale, Entitlement, Settings } from '@/lib/model';
import { systemClock } from '@/services/clock';
import { createAppContext } from '@/state/appContext';
import { writePreferences } from '@/state/preferences';
import { updateSettings } from '@/state/settings';

import { TEST_LOCALE } from './formatter';
import { createTestDatabase } from './testDatabase';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeDevice } from '../../dev/fakeDevice';

export interface TestDeviceOptions {
  plan?: Entitlement;
  locale?: Partial<DeviceLocale>;
}

/** A fresh install: services with stand-ins, whose state survives each launch of the app. */
export function createTestDevice({ plan = 'free', locale }: TestDeviceOptions = {}) {
  const testDatabase = createTestDatabase();
  const storedValues = new Map<string, string>();
  const keyValueStore = {
    getString: (key) => storedValues.get(key),
    set: (key, value) => void storedValues.set(key, value),
  };
  writePreferences(keyValueStore, { entitlement: plan });
  let idCount = 0;
  return {
    ...createFakeDevice(),
    billing: createFakeBilling({ plan }),
    testDatabase,
    connectDatabase: async () => testDatabase.connection,
    createId: () => `id-${String(++idCount).padStart(5, '0')}`,
    keyValueStore,
    clock: systemClock,
    locale: { ...TEST_LOCALE, ...locale },
  };
}

/**
 * An app context for calling use cases, with the notice accepted and no background tasks. Pass its
 * `device` to renderApp to open the screens on the same data.
 */
export async function createTestApp(
  options: TestDeviceOptions & { settings?: Partial<Settings> } = {},
) {
  const device = createTestDevice(options);
  const app = await createAppContext(device);
  const disclaimerAcceptedAt = new Date().toISOString();
  await updateSettings(app, { disclaimerAcceptedAt, ...options.settings });
  return { app, device, testDatabase: device.testDatabase };
}
