import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../ui';
import { useProfileSynchroniser, useRequestSync } from './use-profile-sync';

interface ConsentWithdrawal {
  confirmWithdrawal: () => Promise<void>;
  error: Error | null;
}

export function useConsentWithdrawal(userId: string): ConsentWithdrawal {
  const { t } = useTranslation('accounts');
  const synchroniser = useProfileSynchroniser();
  const requestConfirmation = useConfirmation();
  const { mutate, error } = useMutation({
    mutationFn: () => synchroniser.withdrawConsent(userId),
    onSettled: useRequestSync(userId),
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.stop'),
      message: t('sync.stopWarning'),
      confirmLabel: t('sync.stop'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmWithdrawal, error };
}
