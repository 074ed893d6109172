import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStorage } from '../../storage/app-storage';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** Unreadable settings read as the defaults, which include every person and so improve no verdict. */
export function useSettings(): Settings {
  const state = useStore(useStorage().settingsStore);
  return state.status === 'ready' ? state.value : DEFAULT_SETTINGS;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settingsStore } = useStorage();
  return useCallback(
    (changes) =>
      settingsStore.getState().status === 'ready'
        ? settingsStore.updateValue((settings) => ({ ...settings, ...changes }))
        : settingsStore.replaceValue({ ...DEFAULT_SETTINGS, ...changes }),
    [settingsStore],
  );
}
