import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow, useConfirmation } from '../../ui';
import { useListProfileWarnings, useSignOut } from './use-sign-out';

export function SignOutRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const requestConfirmation = useConfirmation();
  const listProfileWarnings = useListProfileWarnings(userId);
  const signOut = useMutation({ mutationFn: useSignOut(userId) });

  async function confirmSignOut(): Promise<void> {
    const warnings = listProfileWarnings();
    const isConfirmed = await requestConfirmation({
      title: t('signOut'),
      message: warnings.join('\n\n') || undefined,
      confirmLabel: t('signOut'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <>
      <ListRow icon={LogOut} title={t('signOut')} onPress={confirmSignOut} />
      {signOut.isError && <Banner tone="red" message={t('common:errors.saveFailed')} />}
    </>
  );
}
