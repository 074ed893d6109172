import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Text } from '../../../ui';
import { useAuthenticatedClient } from '../../session/use-session';
import { OwnerErrorBanner } from '../owner-error-banner';

export function EmailConfirmation({ email }: { email: string }): ReactElement {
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
          {email}
        </Text>
      </EmptyState>
    </Screen>
  );
}
