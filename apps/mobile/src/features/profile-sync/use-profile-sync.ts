import type { ProfileSyncState } from '@menu/contract';
import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../../services/create-required-context';
import { useProfileStore } from '../profile/profile-store';
import type { ProfileSynchroniser } from './profile-synchroniser';

const SYNC_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 15_000;

export const [ProfileSynchroniserProvider, useProfileSynchroniser] =
  createRequiredContext<ProfileSynchroniser>('profile synchroniser');

function getSyncQueryKey(userId: string): string[] {
  return [userId, 'profile-sync'];
}

function getSyncQueryOptions(synchroniser: ProfileSynchroniser, userId: string): UseQueryOptions<null> {
  return { queryKey: getSyncQueryKey(userId), queryFn: () => synchroniser.runSync(userId).then(() => null) };
}

/** Returns a function that starts a sync. `useProfileSyncStatus` reports the outcome. */
export function useRequestSync(userId: string): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: getSyncQueryKey(userId) }),
    [queryClient, userId],
  );
}

/** Syncs on launch, foreground, reconnect and each edit, and periodically in the foreground. */
export function useAutomaticProfileSync(userId: string): void {
  const synchroniser = useProfileSynchroniser();
  const profileStore = useProfileStore();
  const requestSync = useRequestSync(userId);

  useQuery({
    ...getSyncQueryOptions(synchroniser, userId),
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS),
  });

  useEffect(
    () =>
      profileStore.subscribe(() => {
        if (synchroniser.hasUnsentEdits(userId)) requestSync();
      }),
    [profileStore, requestSync, synchroniser, userId],
  );
}

export function useProfileSyncState(userId: string): ProfileSyncState {
  const synchroniser = useProfileSynchroniser();
  return useSyncExternalStore(synchroniser.subscribe, () => synchroniser.getState(userId));
}

interface ProfileSyncStatus {
  uploadConsent: ProfileSyncState['uploadConsent'];
  hasUnsentEdits: boolean;
  hasFailed: boolean;
}

export function useProfileSyncStatus(userId: string): ProfileSyncStatus {
  const synchroniser = useProfileSynchroniser();
  const state = useProfileSyncState(userId);
  const hasUnsentEdits = useSyncExternalStore(synchroniser.subscribe, () =>
    synchroniser.hasUnsentEdits(userId),
  );
  const { isError } = useQuery(getSyncQueryOptions(synchroniser, userId));
  const isSyncUnused = state.uploadConsent === 'declined' && !state.base;
  return { uploadConsent: state.uploadConsent, hasUnsentEdits, hasFailed: isError && !isSyncUnused };
}
