import { publicationListSchema, type MenuChange, type PublicationList } from '@menu/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { EmptyState, Screen, Section, Text } from '../../../ui';
import { useAuthenticatedClient } from '../../session/use-session';
import { OwnerErrorBanner } from '../owner-error-banner';
import { OwnerList } from '../owner-list';
import { useOwnerQueryPrefix } from '../owner-queries';
import { QueryBoundary } from '../query-boundary';
import { ChangeRow } from './change-row';

const PUBLICATIONS_PATH = '/owner/menu/publications';

type HistoryRow = PublicationList['publications'][number] | MenuChange;

function listHistoryRows(pages: PublicationList[]): HistoryRow[] {
  return pages
    .flatMap((page) => page.publications)
    .flatMap((publication) => [publication, ...publication.changes]);
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('owner');
  const { formatDateTime } = useFormatters();
  const client = useAuthenticatedClient();
  const historyQuery = useInfiniteQuery({
    queryKey: [...useOwnerQueryPrefix(), PUBLICATIONS_PATH],
    queryFn: ({ pageParam }) =>
      client.requestJson({ path: PUBLICATIONS_PATH + pageParam, schema: publicationListSchema }),
    initialPageParam: '',
    getNextPageParam: ({ nextBeforeVersion }) =>
      nextBeforeVersion === null ? null : `?beforeVersion=${nextBeforeVersion}`,
  });

  function renderRow(row: HistoryRow): ReactElement {
    if ('type' in row) return <ChangeRow change={row} />;
    return (
      <Section title={t('history.version', { version: row.version })}>
        <Text
          variant="caption"
          color="muted"
        >{`${formatDateTime(row.publishedAt)} · ${row.publisherName ?? t('history.deletedAccount')}`}</Text>
      </Section>
    );
  }

  return (
    <QueryBoundary query={historyQuery}>
      {({ pages }) => (
        <Screen isScrollable={false}>
          <OwnerList
            data={listHistoryRows(pages)}
            getItemType={(row) => ('type' in row ? 'change' : 'publication')}
            renderItem={({ item }) => renderRow(item)}
            onEndReached={() =>
              historyQuery.hasNextPage && historyQuery.fetchNextPage({ cancelRefetch: false })
            }
            ListEmptyComponent={<EmptyState icon={Clock} title={t('publish.never')} />}
            ListFooterComponent={
              <OwnerErrorBanner
                error={historyQuery.error}
                onRetry={
                  historyQuery.isFetchNextPageError ? historyQuery.fetchNextPage : historyQuery.refetch
                }
              />
            }
          />
        </Screen>
      )}
    </QueryBoundary>
  );
}
