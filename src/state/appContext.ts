import { QueryClient } from '@tanstack/react-query';
import { startOfMinute } from 'date-fns/startOfMinute';
import { createStore, type StoreApi } from 'zustand';

import { type Database, openDatabase } from '@/db/database';
import { NewerSchemaError } from '@/db/migrate';
import { findSettings, insertSettings } from '@/db/settings';
import type { DeviceLocale, Settings } from '@/lib/model';
import type { Services } from '@/services/services';

import { type Preferences, readPreferences } from './preferences';
import { createReminderSyncStore, type ReminderSyncState } from './reminders/reminderSyncStore';
import type { ToastRequest } from './toast';
import type { WriteListener } from './writes';

export type AppSettings = Settings & Preferences;

/** The state of one launch. Every use case takes it as its first argument. */
export interface AppContext {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: StoreApi<AppSettings>;
  /** The current minute, for rendering. Use cases read `services.clock`. */
  minuteStore: StoreApi<{ now: Date }>;
  lockStore: StoreApi<{ isLocked: boolean }>;
  toastStore: StoreApi<{ toast: ToastRequest | null }>;
  reminderSyncStore: StoreApi<ReminderSyncState>;
  widgetSyncStore: StoreApi<{ hasFailure: boolean }>;
  writeListeners: Set<WriteListener>;
}

async function loadSettings(database: Database, locale: DeviceLocale): Promise<Settings> {
  const storedSettings = await database.read(findSettings);
  if (storedSettings) return storedSettings;
  const settings: Settings = {
    tempUnit: locale.tempUnit,
    weightUnit: locale.weightUnit,
    appLockEnabled: false,
    calendarId: null,
    disclaimerAcceptedAt: null,
  };
  await database.runTransaction((db) => insertSettings(db, settings));
  return settings;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local, and changes only through commitWrite, which invalidates it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function createAppContext(services: Services): Promise<AppContext> {
  const connection = await services.connectDatabase();
  try {
    const database = await openDatabase(connection);
    const settings = await loadSettings(database, services.locale);
    return {
      services,
      database,
      queryClient: createQueryClient(),
      settingsStore: createStore(() => ({
        ...settings,
        ...readPreferences(services.keyValueStore),
      })),
      minuteStore: createStore(() => ({ now: startOfMinute(services.clock.now()) })),
      lockStore: createStore(() => ({ isLocked: settings.appLockEnabled })),
      toastStore: createStore<{ toast: ToastRequest | null }>(() => ({ toast: null })),
      reminderSyncStore: createReminderSyncStore(),
      widgetSyncStore: createStore<{ hasFailure: boolean }>(() => ({ hasFailure: false })),
      writeListeners: new Set(),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function isNewerSchemaError(error: unknown): boolean {
  return error instanceof NewerSchemaError;
}
