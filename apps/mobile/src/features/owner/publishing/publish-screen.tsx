import type { DraftReview } from '@menu/contract';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services-context';
import { Banner, Button, Column, EmptyState, Screen, Section, useConfirmation } from '../../../ui';
import { ReadinessRow } from '../menu-editor/readiness-row';
import { OwnerErrorBanner } from '../owner-error-banner';
import { OwnerList } from '../owner-list';
import { useOwnerMutation, useReviewQuery } from '../owner-queries';
import { QueryBoundary } from '../query-boundary';
import { ChangeRow } from './change-row';

export function PublishScreen(): ReactElement {
  const reviewQuery = useReviewQuery(0);
  // A cached review could claim that everything is published while an edit is not.
  const data = reviewQuery.isFetchedAfterMount && !reviewQuery.isError ? reviewQuery.data : undefined;
  return (
    <QueryBoundary query={{ ...reviewQuery, data }}>
      {(review) =>
        review.unpublishedChanges.length > 0 ? (
          <ChangeReview review={review} isRefreshing={reviewQuery.isFetching} />
        ) : (
          <PublishedState version={review.publishedVersion} />
        )
      }
    </QueryBoundary>
  );
}

function ChangeReview({
  review,
  isRefreshing,
}: {
  review: DraftReview;
  isRefreshing: boolean;
}): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const { navigate } = useAppNavigation();
  const { playHaptic } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, error } = useOwnerMutation();
  const body = { revision: review.revision };
  const hasContradiction = review.readiness.fixes.some(({ code }) => code === 'contradiction');

  function publishDraft(): void {
    mutate({ method: 'POST', path: '/owner/menu/publish', body }, { onSuccess: () => playHaptic('success') });
  }

  async function discardDraft(): Promise<void> {
    const question = {
      title: t('publish.discard'),
      message: t('publish.discardWarning'),
      confirmLabel: t('common:unsavedChanges.discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) mutate({ method: 'POST', path: '/owner/menu/discard', body });
  }

  const header = (
    <Column>
      {hasContradiction && (
        <Banner
          tone="red"
          message={t('status.contradiction')}
          action={{ label: t('common:actions.edit'), onPress: () => navigate('MenuReadiness') }}
        />
      )}
      <ReadinessRow />
      <Section title={t('publish.changeCount', { number: review.unpublishedChanges.length })} />
    </Column>
  );
  const footer = (
    <>
      <OwnerErrorBanner error={error} />
      <Button label={t('publish.action')} isLoading={isPending || isRefreshing} onPress={publishDraft} />
      <Button
        variant="plain"
        label={t('publish.discard')}
        isDisabled={isPending || isRefreshing}
        onPress={discardDraft}
      />
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <OwnerList
        data={review.unpublishedChanges}
        renderItem={({ item }) => <ChangeRow change={item} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

function PublishedState({ version }: { version: number | null }): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const navigation = useAppNavigation();
  const printAction = {
    label: t('common:actions.print'),
    onPress: () => navigation.replace('RestaurantPrint'),
  };
  return (
    <Screen footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}>
      {version === null ? (
        <EmptyState icon={BookCheck} title={t('publish.never')} />
      ) : (
        <EmptyState
          icon={BookCheck}
          title={t('publish.done', { version })}
          message={t('publish.doneHint')}
          action={printAction}
        />
      )}
    </Screen>
  );
}
