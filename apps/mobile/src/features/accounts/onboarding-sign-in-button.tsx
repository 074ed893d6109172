import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui';
import { useSignedInUser } from '../session/use-session';

export function OnboardingSignInButton(): ReactNode {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  if (useSignedInUser()) return null;
  return <Button variant="secondary" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />;
}
