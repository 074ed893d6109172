import { stampEventPageSchema, type StampCard } from '@menu/contract';
import { FlashList } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { ErrorBanner, LoadingState, Screen, SPACING } from '../../ui';
import { RequireUser } from '../session/require-user';
import { useAuthenticatedClient } from '../session/use-session';
import { StampCardView } from './stamp-card-view';
import { StampEventRow } from './stamp-event-row';
import { useStampCards } from './use-stamp-cards';

function CardHistory({ userId, card }: { userId: string; card: StampCard }): ReactElement {
  const client = useAuthenticatedClient();
  const history = useInfiniteQuery({
    queryKey: [userId, 'stamp-events', card.id, card.eventCount],
    queryFn: ({ pageParam: cursor, signal }) =>
      client.requestJson({
        path: `/me/cards/${card.id}/events?cursor=${cursor}`,
        schema: stampEventPageSchema,
        signal,
      }),
    initialPageParam: card.eventCount + 1,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  return (
    <FlashList
      data={history.data?.pages.flatMap((page) => page.events)}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <StampEventRow event={item} />}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<StampCardView title={card.restaurantName} card={card} hasOriginalText />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <>
          {history.isError && (
            <ErrorBanner
              error={history.error}
              onRetry={history.isFetchNextPageError ? loadNextPage : history.refetch}
            />
          )}
          {(history.isPending || history.isFetchingNextPage) && <LoadingState />}
        </>
      }
    />
  );
}

function CardDetails({ userId, cardId }: { userId: string; cardId: string }): ReactElement {
  const card = useStampCards(userId).cards?.find(({ id }) => id === cardId);
  return (
    <Screen isScrollable={false}>
      {card ? <CardHistory userId={userId} card={card} /> : <LoadingState />}
    </Screen>
  );
}

export function StampCardScreen({ route }: ScreenProps<'StampCard'>): ReactElement {
  return <RequireUser>{(user) => <CardDetails userId={user.id} cardId={route.params.cardId} />}</RequireUser>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.lg },
  header: { paddingBottom: SPACING.lg },
});
