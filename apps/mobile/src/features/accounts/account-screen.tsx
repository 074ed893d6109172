import { zodResolver } from '@hookform/resolvers/zod';
import { updateUserRequestSchema, type User } from '@menu/contract';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { Button, ErrorBanner, ListRow, Screen, useUnsavedChangesGuard } from '../../ui';
import { RemoteProfileRow } from '../profile-sync/remote-profile-row';
import { RequireUser } from '../session/require-user';
import { useAuthenticatedClient, useSessionManager } from '../session/use-session';
import { DisplayLanguageRow } from '../settings/display-language-row';
import { DisplayNameField } from './account-fields';
import { DeleteAccountRow } from './delete-account-row';
import { RequestRow } from './request-row';
import { useFormSubmission } from './use-form-submission';

function ExportDataRow(): ReactElement {
  const { t } = useTranslation('accounts');
  const { sharing } = useServices();
  const client = useAuthenticatedClient();

  async function exportData(): Promise<void> {
    // A loose schema, so that the export includes whatever a newer server adds.
    const data = await client.requestJson({ path: '/me/export', schema: z.looseObject({}) });
    const content = JSON.stringify(data, null, 2);
    await sharing.shareFile({ fileName: 'my-data.json', mimeType: 'application/json', content });
  }

  return <RequestRow icon={Download} title={t('account.export')} onPress={exportData} />;
}

function AccountSettings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(updateUserRequestSchema),
    defaultValues: { displayName: user.displayName },
  });
  const { submitForm, isPending, formError } = useFormSubmission(form, async (values) => {
    const { displayName } = await sessionManager.updateUser(user.id, values);
    form.reset({ displayName });
  });
  const { isDirty } = form.formState;
  useUnsavedChangesGuard(isDirty);

  return (
    <Screen
      footer={
        isDirty && (
          <>
            {formError && <ErrorBanner error={formError} onRetry={submitForm} />}
            <Button label={t('common:actions.save')} isLoading={isPending} onPress={submitForm} />
          </>
        )
      }
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        hint={user.role === 'diner' ? t('fields.nameHint') : undefined}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <View>
        <ListRow icon={Mail} title={t('fields.email')} subtitle={user.email} />
        {user.role === 'staff' && <DisplayLanguageRow />}
        <ListRow
          icon={KeyRound}
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ExportDataRow />
        <RemoteProfileRow userId={user.id} />
        <DeleteAccountRow user={user} />
      </View>
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  return <RequireUser>{(user) => <AccountSettings user={user} />}</RequireUser>;
}
