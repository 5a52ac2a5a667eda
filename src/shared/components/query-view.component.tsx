import type { ReactElement, ReactNode } from 'react';

import { hasErrorStatus } from '../../core';
import { ScrollContent } from './screen.component';
import { Skeleton } from './skeleton.component';
import { ErrorState } from './state-view.component';

/** The part of a query result that the loading and error states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonCardHeight?: number;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with retry, or the data. Cached data outlasts a failed refetch. */
export function QueryView<Data>({
  query: { data, error, refetch },
  skeletonCardHeight,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (data !== undefined && !hasErrorStatus(error, 403)) {
    return <>{children(data)}</>;
  }
  return (
    <ScrollContent>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton cardHeight={skeletonCardHeight} />
      )}
    </ScrollContent>
  );
}
