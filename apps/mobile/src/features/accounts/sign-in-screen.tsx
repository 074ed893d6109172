import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@menu/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Column, Screen } from '../../ui';
import { useSessionState } from '../session/use-session';
import { AccountBenefit } from './account-benefit';
import { EmailField, PasswordField } from './account-fields';
import { SignInErrorBanner } from './sign-in-error-banner';
import { useFormSubmission } from './use-form-submission';
import { useStartSession } from './use-start-session';

export function SignInScreen({ navigation, route: { params } }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('accounts');
  const session = useSessionState();
  const startSession = useStartSession(params);
  const previousEmail = session.status === 'expired' ? session.user.email : '';
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: params?.email ?? previousEmail, password: '' },
  });
  const { submitForm, isPending, formError } = useFormSubmission(
    form,
    (body) => startSession({ path: '/auth/signin', body }),
    { invalid_credentials: { name: 'password', message: t('errors.invalidCredentials') } },
  );

  return (
    <Screen
      footer={
        <>
          {formError && <SignInErrorBanner error={formError} onRetry={submitForm} />}
          <Button label={t('signIn')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      {!params?.returnTo && <AccountBenefit />}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Column gap="sm">
        <Button
          variant="plain"
          label={t('reset.link')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
        <Button
          variant="secondary"
          label={t('signUp')}
          onPress={() => navigation.replace('SignUp', { ...params, email: form.getValues('email') })}
        />
      </Column>
    </Screen>
  );
}
