import type { User } from '@menu/contract';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../ui';
import { useAuthenticatedClient } from '../session/use-session';
import { RequestRow } from './request-row';
import { useListProfileWarnings, useSignOut } from './use-sign-out';

export function DeleteAccountRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const client = useAuthenticatedClient();
  const requestConfirmation = useConfirmation();
  const listProfileWarnings = useListProfileWarnings(user.id);
  const signOut = useSignOut(user.id);

  async function deleteAccount(): Promise<void> {
    const warnings = [t('account.deleteWarning'), ...listProfileWarnings()];
    if (user.canManageRestaurant) warnings.push(t('account.deleteOwnerWarning'));
    const isConfirmed = await requestConfirmation({
      title: t('account.delete'),
      message: warnings.join('\n\n'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.sendRequest({ method: 'DELETE', path: '/me' });
    await signOut();
  }

  return <RequestRow isDestructive icon={UserRoundX} title={t('account.delete')} onPress={deleteAccount} />;
}
