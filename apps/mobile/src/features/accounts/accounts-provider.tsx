import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useApiClient } from '../../api/use-api-client';
import { useServices } from '../../services/services-context';
import { useStorage } from '../../storage/app-storage';
import { loadPersistedStore } from '../../storage/persisted-store';
import { ProfileSynchroniser, storedSyncStateSchema } from '../profile-sync/profile-synchroniser';
import { ProfileSynchroniserProvider, useAutomaticProfileSync } from '../profile-sync/use-profile-sync';
import { useProfileStore } from '../profile/profile-store';
import { SessionManager } from '../session/session-manager';
import { GUEST_STATE, sessionStateSchema } from '../session/session-state';
import { createTokenStore } from '../session/token-store';
import { SessionManagerProvider, useSignedInUser } from '../session/use-session';
import { useSessionMaintenance } from '../session/use-session-maintenance';

function ProfileSyncTask({ userId }: { userId: string }): ReactNode {
  useAutomaticProfileSync(userId);
  return null;
}

function BackgroundTasks(): ReactNode {
  const user = useSignedInUser();
  useSessionMaintenance();
  return user?.role === 'diner' && <ProfileSyncTask userId={user.id} />;
}

/** Loads the session from the device. It awaits no request. */
export function AccountsProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStore } = useServices();
  const { keyValueStore } = useStorage();
  const profileStore = useProfileStore();
  const apiClient = useApiClient();

  const { data } = useQuery({
    queryKey: ['account-services'],
    staleTime: 'static',
    structuralSharing: false,
    async queryFn() {
      const [sessionStore, syncStore] = await Promise.all([
        loadPersistedStore(keyValueStore, {
          key: 'session',
          schema: sessionStateSchema,
          initialValue: GUEST_STATE,
        }),
        loadPersistedStore(keyValueStore, {
          key: 'profile-sync',
          schema: storedSyncStateSchema,
          initialValue: null,
        }),
      ]);
      const sessionManager = new SessionManager(sessionStore, createTokenStore(secureStore), apiClient);
      return {
        sessionManager,
        synchroniser: new ProfileSynchroniser(syncStore, profileStore, sessionManager),
      };
    },
  });

  if (!data) return null;
  return (
    <SessionManagerProvider value={data.sessionManager}>
      <ProfileSynchroniserProvider value={data.synchroniser}>
        <BackgroundTasks />
        {children}
      </ProfileSynchroniserProvider>
    </SessionManagerProvider>
  );
}
