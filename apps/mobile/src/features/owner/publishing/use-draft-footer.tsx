import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui';
import { OwnerErrorBanner } from '../owner-error-banner';
import { useReviewQuery } from '../owner-queries';

/** The footer of a screen that edits the draft. It is null when there is no failure and nothing to publish. */
export function useDraftFooter(editError: Error | null = null): ReactNode {
  const { t } = useTranslation('owner');
  const { navigate } = useAppNavigation();
  const { data: review, isError } = useReviewQuery();
  const mayHaveChanges = isError || Boolean(review?.unpublishedChanges.length);
  if (!mayHaveChanges && !editError) return null;
  return (
    <>
      <OwnerErrorBanner error={editError} />
      {mayHaveChanges && <Button label={t('publish.review')} onPress={() => navigate('PublishMenu')} />}
    </>
  );
}
