import { useMemo } from 'react';
import { useStore } from 'zustand';

import { updateSettingsRow } from '@/db/settings';
import { createFormatter, type Formatter } from '@/lib/formatter';
import type { Settings } from '@/lib/model';

import type { AppContext, AppSettings } from './appContext';
import { type Preferences, writePreferences } from './preferences';
import { useApp } from './useApp';
import { commitWrite } from './writes';

export async function updateSettings(app: AppContext, changes: Partial<Settings>): Promise<void> {
  await commitWrite(app, [], (db) => updateSettingsRow(db, changes));
  app.settingsStore.setState(changes);
}

export function updatePreferences(app: AppContext, changes: Partial<Preferences>): void {
  writePreferences(app.services.keyValueStore, changes);
  app.settingsStore.setState(changes);
}

export function acceptSafetyNotice(app: AppContext): Promise<void> {
  return updateSettings(app, { disclaimerAcceptedAt: app.services.clock.now().toISOString() });
}

export function useSetting<Key extends keyof AppSettings>(key: Key): AppSettings[Key] {
  return useStore(useApp().settingsStore, (settings) => settings[key]);
}

export function getFormatter(app: AppContext): Formatter {
  const { tempUnit, weightUnit } = app.settingsStore.getState();
  return createFormatter({ ...app.services.locale, tempUnit, weightUnit });
}

export function useFormatter(): Formatter {
  const { locale } = useApp().services;
  const tempUnit = useSetting('tempUnit');
  const weightUnit = useSetting('weightUnit');
  return useMemo(
    () => createFormatter({ ...locale, tempUnit, weightUnit }),
    [locale, tempUnit, weightUnit],
  );
}
