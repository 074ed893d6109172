import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, ListRow } from '../../ui';
import { useConsentWithdrawal } from './use-consent-withdrawal';
import { useProfileSyncState } from './use-profile-sync';

/** Withdraws the account's consent, also on a device that does not upload or after joining a restaurant. */
export function RemoteProfileRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('accounts');
  const { base } = useProfileSyncState(userId);
  const { confirmWithdrawal, error } = useConsentWithdrawal(userId);
  if (!base) return null;
  return (
    <>
      <ListRow icon={CloudOff} title={t('sync.deleteCopy')} onPress={confirmWithdrawal} />
      {error && <ErrorBanner error={error} onRetry={confirmWithdrawal} />}
    </>
  );
}
