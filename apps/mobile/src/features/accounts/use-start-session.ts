import { sessionSchema, type SignInRequest, type SignUpRequest } from '@menu/contract';
import { useApiClient } from '../../api/use-api-client';
import { useAppNavigation } from '../../navigation/routes';
import { useProfileSynchroniser } from '../profile-sync/use-profile-sync';
import { useLeaveSignIn } from '../session/use-leave-sign-in';
import { useSessionManager } from '../session/use-session';

export interface SignInParams {
  email?: string;
  /** For restaurant flows, which skip the diner's steps: the upload offer and the profile editor. */
  returnTo?: 'Home' | 'RestaurantSetup';
}

type SessionRequest =
  { path: '/auth/signin'; body: SignInRequest } | { path: '/auth/signup'; body: SignUpRequest };

/** Returns a function that signs in or up, and then opens the next screen for the user's role. */
export function useStartSession({ returnTo }: SignInParams = {}): (request: SessionRequest) => Promise<void> {
  const navigation = useAppNavigation();
  const apiClient = useApiClient();
  const sessionManager = useSessionManager();
  const synchroniser = useProfileSynchroniser();
  const leaveSignIn = useLeaveSignIn();

  return async function startSession(request) {
    const session = await apiClient.requestJson({ ...request, method: 'POST', schema: sessionSchema });
    const { id, role } = session.user;
    await sessionManager.startSession(session);
    // A failure here is retried by the automatic sync, and shown by the consent screen.
    if (role === 'diner') await synchroniser.runSync(id).catch(() => undefined);

    if (!navigation.isFocused()) return;
    if (role === 'staff') navigation.popTo('Home');
    else if (returnTo) navigation.popTo(returnTo);
    else if (synchroniser.getState(id).uploadConsent === 'unanswered') navigation.replace('UploadConsent');
    else await leaveSignIn();
  };
}
