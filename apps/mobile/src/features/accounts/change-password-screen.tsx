import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordRequestSchema } from '@menu/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, ErrorBanner, Screen } from '../../ui';
import { RequireUser } from '../session/require-user';
import { useAuthenticatedClient } from '../session/use-session';
import { PasswordField } from './account-fields';
import { useFormSubmission } from './use-form-submission';

function ChangePasswordForm(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const client = useAuthenticatedClient();
  const form = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitForm, isPending, isSuccess, formError } = useFormSubmission(
    form,
    (body) => client.sendRequest({ method: 'POST', path: '/me/password', body }),
    {
      wrong_password: { name: 'currentPassword', message: t('errors.wrongPassword') },
      password_too_common: { name: 'newPassword', message: t('errors.commonPassword') },
    },
  );

  if (isSuccess) {
    return (
      <Screen footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}>
        <EmptyState icon={KeyRound} title={t('account.passwordChanged')} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {formError && <ErrorBanner error={formError} onRetry={submitForm} />}
          <Button label={t('common:actions.save')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}

export function ChangePasswordScreen(): ReactElement {
  return <RequireUser>{() => <ChangePasswordForm />}</RequireUser>;
}
