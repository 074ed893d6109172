import type { Profile } from '@menu/contract';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../services/create-required-context';
import type { PersistedState, PersistedStore } from '../../storage/persisted-store';

export type ProfileStore = PersistedStore<Profile>;

export const [ProfileStoreProvider, useProfileStore] = createRequiredContext<ProfileStore>('profile store');

export function useProfileState(): PersistedState<Profile> {
  return useStore(useProfileStore());
}
