import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordRequestSchema } from '@menu/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/use-api-client';
import { useLanguage } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { Button, EmptyState, ErrorBanner, Screen, Text } from '../../ui';
import { EmailField } from './account-fields';
import { useFormSubmission } from './use-form-submission';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const apiClient = useApiClient();
  const uiLanguage = useLanguage();
  const form = useForm({ resolver: zodResolver(resetPasswordRequestSchema), defaultValues: route.params });
  const { submitForm, isPending, isSuccess, formError } = useFormSubmission(form, ({ email }) =>
    apiClient.sendRequest({ method: 'POST', path: '/auth/reset', body: { email, uiLanguage } }),
  );

  if (isSuccess) {
    return (
      <Screen footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}>
        <EmptyState icon={Mail} title={t('reset.sentTitle')} message={t('reset.sentMessage')}>
          <Text variant="label" isCentered>
            {form.getValues('email')}
          </Text>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {formError && <ErrorBanner error={formError} onRetry={submitForm} />}
          <Button label={t('reset.send')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <EmailField control={form.control} name="email" returnKeyType="go" onSubmitEditing={submitForm} />
    </Screen>
  );
}
