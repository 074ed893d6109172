import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useIsOnline } from '../../services/use-is-online';
import { Banner } from '../../ui';
import { useSessionState } from '../session/use-session';
import { SyncFailureBanner } from './sync-failure-banner';

/** Tells a diner that allergies added on another device are not reaching this one despite a connection. */
export function ProfileSyncNotice(): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const session = useSessionState();
  const isOnline = useIsOnline();

  if (!isOnline || session.status === 'guest' || session.user.role !== 'diner') return null;
  if (session.status === 'signedIn') return <SyncFailureBanner userId={session.user.id} />;
  return (
    <Banner
      tone="yellow"
      message={t('sessionExpired')}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
