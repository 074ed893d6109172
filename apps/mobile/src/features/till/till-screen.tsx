import type { User } from '@menu/contract';
import Ban from 'lucide-react-native/icons/ban';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useIsOnline } from '../../services/use-is-online';
import { Column, Divider, EmptyState, Screen, Text } from '../../ui';
import { AccountRow } from '../accounts/account-row';
import { SignOutRow } from '../accounts/sign-out-row';
import { OwnerEntryRow } from '../owner/entry-points';
import { LastEntryBanner } from './last-entry-banner';
import { LoyaltyScanner } from './loyalty-scanner';
import { useLastEntry } from './use-stamp-write';

interface TillProps {
  user: User;
  isSessionExpired: boolean;
}

function TillContent({ user, isSessionExpired }: TillProps): ReactElement {
  const { t } = useTranslation(['loyalty', 'accounts', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  if (isSessionExpired) {
    const action = {
      label: t('accounts:signIn'),
      onPress: () => navigation.navigate('SignIn', { returnTo: 'Home' }),
    };
    return <EmptyState icon={UserRound} title={t('accounts:sessionExpired')} action={action} />;
  }
  if (user.isRestaurantSuspended) return <EmptyState icon={Ban} title={t('till.suspended')} />;
  if (!isOnline) return <EmptyState icon={WifiOff} title={t('common:offline')} message={t('till.offline')} />;
  return <LoyaltyScanner />;
}

export function TillScreen(props: TillProps): ReactElement {
  const { t } = useTranslation('loyalty');
  const lastEntry = useLastEntry();
  const { user, isSessionExpired } = props;

  return (
    <Screen hasHeader={false}>
      <Column gap="xs">
        <Text variant="captionStrong" color="muted">
          {user.restaurantName}
        </Text>
        <Text role="heading" variant="display" color="primary">
          {t('till.title')}
        </Text>
        <Divider isDouble />
      </Column>
      {lastEntry && <LastEntryBanner key={lastEntry.result.eventId} entry={lastEntry} />}
      <TillContent {...props} />
      <View>
        {!isSessionExpired && <OwnerEntryRow />}
        {!isSessionExpired && <AccountRow user={user} />}
        <SignOutRow userId={user.id} />
      </View>
    </Screen>
  );
}
