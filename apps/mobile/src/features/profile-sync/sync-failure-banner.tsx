import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';
import { useProfileSyncStatus, useRequestSync } from './use-profile-sync';

export function SyncFailureBanner({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { hasFailed } = useProfileSyncStatus(userId);
  const requestSync = useRequestSync(userId);
  if (!hasFailed) return null;
  return (
    <Banner
      tone="yellow"
      message={t('sync.failed')}
      action={{ label: t('common:actions.retry'), onPress: requestSync }}
    />
  );
}
