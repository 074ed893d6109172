import LogIn from 'lucide-react-native/icons/log-in';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Banner, ListRow, Section } from '../../ui';
import { ProfileSyncRow } from '../profile-sync/profile-sync-row';
import { SyncFailureBanner } from '../profile-sync/sync-failure-banner';
import { useSessionState, useSignedInUser } from '../session/use-session';
import { AccountRow } from './account-row';
import { DeleteAccountRow } from './delete-account-row';
import { SignOutRow } from './sign-out-row';

/** Shown in Profile, below the people and the language. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation(['accounts', 'loyalty']);
  const navigation = useAppNavigation();
  const session = useSessionState();
  const user = useSignedInUser();

  return (
    <Section title={t('account.title')}>
      {session.status === 'expired' && <Banner tone="yellow" message={t('sessionExpired')} />}
      {user?.role === 'diner' && <SyncFailureBanner userId={user.id} />}
      {user?.role !== 'staff' && (
        <ListRow icon={Stamp} title={t('loyalty:title')} onPress={() => navigation.navigate('LoyaltyCard')} />
      )}
      {user?.role === 'diner' && <ProfileSyncRow userId={user.id} />}
      {user ? (
        <AccountRow user={user} />
      ) : (
        <ListRow icon={LogIn} title={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
      {session.status !== 'guest' && <SignOutRow userId={session.user.id} />}
      {user && <DeleteAccountRow user={user} />}
    </Section>
  );
}
