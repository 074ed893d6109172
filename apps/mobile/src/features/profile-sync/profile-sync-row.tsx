import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ChoiceRow, ErrorBanner, useConfirmation } from '../../ui';
import { useProfileSynchroniser, useProfileSyncStatus, useRequestSync } from './use-profile-sync';

/** Shows the state of the sync, and lets the diner give or withdraw consent. */
export function ProfileSyncRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const synchroniser = useProfileSynchroniser();
  const requestConfirmation = useConfirmation();
  const { uploadConsent, hasUnsentEdits, hasFailed } = useProfileSyncStatus(userId);
  const withdrawal = useMutation({
    mutationFn: () => synchroniser.withdrawConsent(userId),
    onSettled: useRequestSync(userId),
  });
  const isEnabled = uploadConsent === 'granted';

  function getStatusText(): string | undefined {
    if (!isEnabled) return t('sync.off');
    if (hasUnsentEdits) return t('sync.pending');
    return hasFailed ? undefined : t('sync.upToDate');
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.stop'),
      message: t('sync.stopWarning'),
      confirmLabel: t('sync.stop'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <>
      <ChoiceRow
        icon={RefreshCw}
        title={t('sync.title')}
        subtitle={getStatusText()}
        isChecked={isEnabled}
        onPress={isEnabled ? confirmWithdrawal : () => navigation.navigate('UploadConsent')}
      />
      {withdrawal.isError && <ErrorBanner error={withdrawal.error} onRetry={withdrawal.mutate} />}
    </>
  );
}
