import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Screen } from '../../ui';
import { RequireUser } from '../session/require-user';
import { useLeaveSignIn } from '../session/use-leave-sign-in';
import { SyncFailureBanner } from './sync-failure-banner';
import { useProfileSynchroniser, useRequestSync } from './use-profile-sync';

function UploadConsent({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const synchroniser = useProfileSynchroniser();
  const requestSync = useRequestSync(userId);
  const leaveSignIn = useLeaveSignIn();
  const answer = useMutation({
    async mutationFn(uploadConsent: 'granted' | 'declined') {
      await synchroniser.setUploadConsent(userId, uploadConsent);
      requestSync();
      await leaveSignIn();
    },
  });

  return (
    <Screen
      footer={
        <>
          {answer.isError && <Banner tone="red" message={t('common:errors.saveFailed')} />}
          <Button
            label={t('sync.accept')}
            isDisabled={answer.isPending}
            onPress={() => answer.mutate('granted')}
          />
          <Button
            variant="secondary"
            label={t('sync.decline')}
            isDisabled={answer.isPending}
            onPress={() => answer.mutate('declined')}
          />
        </>
      }
    >
      <SyncFailureBanner userId={userId} />
      <EmptyState icon={ShieldCheck} title={t('sync.offerTitle')} message={t('sync.offerMessage')} />
    </Screen>
  );
}

export function UploadConsentScreen(): ReactElement {
  return <RequireUser>{(user) => <UploadConsent userId={user.id} />}</RequireUser>;
}
