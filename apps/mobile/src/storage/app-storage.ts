import { createEmptyProfile, profileSchema, type Profile } from '@menu/contract';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../features/settings/settings';
import type { AppServices } from '../services/app-services';
import { createRequiredContext } from '../services/create-required-context';
import { createKeyValueStore, type KeyValueStore } from './key-value-store';
import { openDatabase } from './open-database';
import { loadPersistedStore, type PersistedStore } from './persisted-store';
import type { SqlConnection } from './sql-connection';

export interface AppStorage {
  connection: SqlConnection;
  keyValueStore: KeyValueStore;
  settingsStore: PersistedStore<Settings>;
}

export interface LoadedStorage {
  storage: AppStorage;
  /** Provided by its own context, so that only code which imports the profile feature can read it. */
  profileStore: PersistedStore<Profile>;
}

export const [StorageProvider, useStorage] = createRequiredContext<AppStorage>('storage');

export async function loadStorage(services: AppServices): Promise<LoadedStorage> {
  const connection = await openDatabase(services);
  const keyValueStore = createKeyValueStore(connection);
  const [settingsStore, profileStore] = await Promise.all([
    loadPersistedStore(keyValueStore, {
      key: 'settings',
      schema: settingsSchema,
      initialValue: DEFAULT_SETTINGS,
    }),
    loadPersistedStore(keyValueStore, {
      key: 'profile',
      schema: profileSchema,
      initialValue: createEmptyProfile(),
    }),
  ]);
  return { storage: { connection, keyValueStore, settingsStore }, profileStore };
}
