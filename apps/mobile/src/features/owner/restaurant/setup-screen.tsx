import { restaurantSignUpStatusSchema, type RestaurantSettings, type User } from '@menu/contract';
import { useQuery } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/get-error-code';
import { useLanguage } from '../../../i18n/language-provider';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services-context';
import { Button, EmptyState, LoadingState, Screen } from '../../../ui';
import { useAuthenticatedClient, useReloadUser, useSignedInUser } from '../../session/use-session';
import { QueryBoundary } from '../query-boundary';
import { EmailConfirmation } from './email-confirmation';
import { SettingsForm } from './settings-form';
import { suggestCurrency } from './suggest-currency';

const CONFIRMATION_POLL_INTERVAL_MS = 3000;
const DEFAULT_STAMPS_FOR_REWARD = 10;

export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const isOwner = user?.canManageRestaurant;

  useEffect(() => {
    if (isOwner) navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Restaurant' }] });
  }, [isOwner, navigation]);

  if (isOwner) return <LoadingState />;
  return user ? <SignUpSteps user={user} /> : <Introduction />;
}

function Introduction(): ReactElement {
  const { t } = useTranslation(['owner', 'accounts']);
  const navigation = useAppNavigation();
  const params = { returnTo: 'RestaurantSetup' } as const;
  const footer = (
    <>
      <Button label={t('accounts:signUp')} onPress={() => navigation.navigate('SignUp', params)} />
      <Button
        variant="plain"
        label={t('accounts:haveAccount')}
        onPress={() => navigation.navigate('SignIn', params)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon={Store} title={t('setup.headline')} message={t('setup.introduction')} />
    </Screen>
  );
}

function SignUpSteps({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('owner');
  const client = useAuthenticatedClient();
  const statusQuery = useQuery({
    queryKey: [user.id, 'restaurant-sign-up'],
    queryFn: () => client.requestJson({ path: '/restaurants/sign-up', schema: restaurantSignUpStatusSchema }),
    refetchInterval: ({ state }) => state.data?.isEmailConfirmed === false && CONFIRMATION_POLL_INTERVAL_MS,
  });
  return (
    <QueryBoundary query={statusQuery}>
      {({ isOpen, isEmailConfirmed }) => {
        if (!isOpen) return <EmptyState icon={Store} title={t('setup.closed')} />;
        return isEmailConfirmed ? <NewRestaurantForm /> : <EmailConfirmation user={user} />;
      }}
    </QueryBoundary>
  );
}

function NewRestaurantForm(): ReactElement {
  const { t } = useTranslation('owner');
  const { localization } = useServices();
  const client = useAuthenticatedClient();
  const reloadUser = useReloadUser();
  const initialSettings = {
    name: '',
    menuLanguage: useLanguage(),
    currency: suggestCurrency(localization.listLanguageTags()),
    stampsForReward: DEFAULT_STAMPS_FOR_REWARD,
    rewardText: '',
  };

  async function createRestaurant(settings: RestaurantSettings): Promise<void> {
    await client
      .sendRequest({ method: 'POST', path: '/restaurants', body: settings })
      .catch((error: unknown) => {
        // An earlier attempt succeeded and its response was lost.
        if (getErrorCode(error) !== 'already_staff') throw error;
      });
    await reloadUser();
  }

  return (
    <SettingsForm
      initialSettings={initialSettings}
      submitLabel={t('setup.create')}
      onSubmit={createRestaurant}
    />
  );
}
