import type { User } from '@menu/contract';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Text } from '../../../ui';
import { SignOutRow } from '../../accounts/sign-out-row';
import { useAuthenticatedClient } from '../../session/use-session';
import { OwnerErrorBanner } from '../owner-error-banner';

export function EmailConfirmation({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['owner', 'accounts']);
  const client = useAuthenticatedClient();
  const {
    mutate: sendLink,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => client.sendRequest({ method: 'POST', path: '/me/email-confirmation' }),
  });

  useEffect(() => sendLink(), [sendLink]);

  const footer = (
    <>
      <OwnerErrorBanner error={error} />
      <Button variant="secondary" label={t('setup.resend')} isLoading={isPending} onPress={sendLink} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon={Mail} title={t('accounts:reset.sentTitle')} message={t('setup.confirmEmail')}>
        <Text variant="label" isCentered>
          {user.email}
        </Text>
      </EmptyState>
      <SignOutRow userId={user.id} />
    </Screen>
  );
}
