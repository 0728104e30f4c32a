import type { Entitlement, IsoDateTime } from '@/lib/model';
import type { KeyValueStore } from '@/services/keyValueStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that the first frame needs. They live in the key-value store, not in SQLite. */
export interface Preferences {
  entitlement: Entitlement;
  entitlementCheckedAt: IsoDateTime | null;
  appearance: Appearance;
  hapticsEnabled: boolean;
  hasLargeControls: boolean;
  /** The batches that the last climate entry was saved to; null before the first entry. */
  climateBatchIds: string[] | null;
}

const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  entitlement: 'free',
  entitlementCheckedAt: null,
  appearance: 'system',
  hapticsEnabled: true,
  hasLargeControls: false,
  climateBatchIds: null,
};

export function readPreferences(store: KeyValueStore): Preferences {
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(store.getString(PREFERENCES_KEY) ?? '{}') };
}

export function writePreferences(store: KeyValueStore, changes: Partial<Preferences>): void {
  store.set(PREFERENCES_KEY, JSON.stringify({ ...readPreferences(store), ...changes }));
}
