import type { User } from '@menu/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, Screen, type IconComponent } from '../../ui';
import { useSignedInUser } from './use-session';

interface RequireUserProps {
  children: (user: User) => ReactElement;
  /** Defaults to the text for an expired session. */
  prompt?: string;
  icon?: IconComponent;
}

/** Renders a screen for the signed-in user, or a sign-in prompt in its place. */
export function RequireUser({ children, prompt, icon = UserRound }: RequireUserProps): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  if (user) return children(user);
  return (
    <Screen footer={<Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}>
      <EmptyState icon={icon} title={prompt ?? t('sessionExpired')} />
    </Screen>
  );
}
