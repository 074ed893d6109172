import type { ReactElement, ReactNode } from 'react';
import { ErrorState, LoadingState, Screen } from '../../ui';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a loading or error screen until `query` has data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  return (
    <Screen>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
}
