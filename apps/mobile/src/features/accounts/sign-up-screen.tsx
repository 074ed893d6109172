import { zodResolver } from '@hookform/resolvers/zod';
import { signUpRequestSchema } from '@menu/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Screen } from '../../ui';
import { AccountBenefit } from './account-benefit';
import { DisplayNameField, EmailField, PasswordField } from './account-fields';
import { SignInErrorBanner } from './sign-in-error-banner';
import { useFormSubmission } from './use-form-submission';
import { useStartSession } from './use-start-session';

export function SignUpScreen({ navigation, route: { params } }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('accounts');
  const uiLanguage = useLanguage();
  const startSession = useStartSession(params);
  const form = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { displayName: '', email: params?.email ?? '', password: '', uiLanguage },
  });
  const { submitForm, isPending, formError } = useFormSubmission(
    form,
    (body) => startSession({ path: '/auth/signup', body }),
    {
      email_taken: { name: 'email', message: t('errors.emailTaken') },
      password_too_common: { name: 'password', message: t('errors.commonPassword') },
    },
  );
  const isDiner = !params?.returnTo;

  return (
    <Screen
      footer={
        <>
          {formError && <SignInErrorBanner error={formError} onRetry={submitForm} />}
          <Button label={t('signUp')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      {isDiner && <AccountBenefit />}
      <DisplayNameField
        control={form.control}
        name="displayName"
        hint={isDiner ? t('fields.nameHint') : undefined}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="plain"
        label={t('haveAccount')}
        onPress={() => navigation.replace('SignIn', { ...params, email: form.getValues('email') })}
      />
    </Screen>
  );
}
