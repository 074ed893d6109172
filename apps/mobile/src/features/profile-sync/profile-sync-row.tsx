import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ChoiceRow, ErrorBanner } from '../../ui';
import { useConsentWithdrawal } from './use-consent-withdrawal';
import { useProfileSyncStatus } from './use-profile-sync';

/** Shows the state of the sync, and lets the diner give or withdraw consent. */
export function ProfileSyncRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { uploadConsent, hasUnsentEdits, hasFailed } = useProfileSyncStatus(userId);
  const { confirmWithdrawal, error } = useConsentWithdrawal(userId);
  const isEnabled = uploadConsent === 'granted';

  function getStatusText(): string | undefined {
    if (!isEnabled) return t('sync.off');
    if (hasUnsentEdits) return t('sync.pending');
    return hasFailed ? undefined : t('sync.upToDate');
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
      {error && <ErrorBanner error={error} onRetry={confirmWithdrawal} />}
    </>
  );
}
