import { createMMKV } from 'react-native-mmkv';

/** Synchronous, so that its values are available before the first frame. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
}

export function createKeyValueStore(): KeyValueStore {
  return createMMKV({ id: 'rindbook' });
}
