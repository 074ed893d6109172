import { useQuery } from '@tanstack/react-query';
import { useLanguage } from '../../i18n/language-provider';
import { useSessionManager, useSignedInUser } from './use-session';

/**
 * On launch, foreground and reconnect: reloads the user and stores the display language for mail,
 * or, for a guest, revokes the tokens of the previous session.
 */
export function useSessionMaintenance(): void {
  const sessionManager = useSessionManager();
  const userId = useSignedInUser()?.id;
  const uiLanguage = useLanguage();

  async function maintainSession(): Promise<void> {
    if (!userId) return sessionManager.revokeUnusedTokens();
    const user = await sessionManager.reloadUser(userId);
    if (user.uiLanguage !== uiLanguage) await sessionManager.updateUser(userId, { uiLanguage });
  }

  useQuery({
    queryKey: [userId ?? 'guest', 'session-maintenance', uiLanguage],
    queryFn: () => maintainSession().then(() => null),
  });
}
