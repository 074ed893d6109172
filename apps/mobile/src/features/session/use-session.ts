import type { User } from '@menu/contract';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { ApiClient } from '../../api/api-client';
import { createRequiredContext } from '../../services/create-required-context';
import type { SessionManager } from './session-manager';
import type { SessionState } from './session-state';

export const [SessionManagerProvider, useSessionManager] = createRequiredContext<SessionManager>('session');

export function useSessionState(): SessionState {
  const { subscribe, getState } = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}

/** Undefined for a guest and after the session has expired. */
export function useSignedInUser(): User | undefined {
  const state = useSessionState();
  return state.status === 'signedIn' ? state.user : undefined;
}

/** Sends the bearer token and refreshes it once on a 401. Without a session, requests reject with a 401. */
export function useAuthenticatedClient(): ApiClient {
  const sessionManager = useSessionManager();
  const userId = useSignedInUser()?.id;
  return useMemo(() => sessionManager.createClient(userId), [sessionManager, userId]);
}

/** Returns a function that reads the user from the server again, such as after a change of role. */
export function useReloadUser(): () => Promise<User | undefined> {
  const sessionManager = useSessionManager();
  const userId = useSignedInUser()?.id;
  return useCallback(
    async () => (userId ? sessionManager.reloadUser(userId) : undefined),
    [sessionManager, userId],
  );
}
