import {
  QueryClient,
  QueryObserver,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import type { Unsubscribe } from '../../platform';
import type { Page } from '../api/api.interface';
import type { WriteKind } from '../offline-queue/queue.interface';
import type { ServerEventName } from '../realtime/realtime';

export type QueryMeta = {
  /** Socket events that invalidate the query. */
  events?: ServerEventName[];
  /** Queued writes that change the query's data. They stay applied until it has been refetched. */
  writeKinds?: WriteKind[];
  /** Stored per user for an offline launch. Keep such a query observed with `observeQuery`. */
  isPersisted?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

const POLL_INTERVAL_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The network status is only a hint, so requests are always attempted.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 5_000,
        // The poll covers events that a connected socket dropped.
        refetchInterval: POLL_INTERVAL_MS,
      },
    },
  });
}

/** Keeps a query fetched and polled outside React. `listener` receives each new value. */
export function observeQuery<Data, Key extends QueryKey>(
  queryClient: QueryClient,
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
  listener?: (data: Data) => void,
): Unsubscribe {
  const observer = new QueryObserver(queryClient, {
    ...options,
    refetchIntervalInBackground: true,
  });
  let lastData: Data | undefined;
  const notifyListener = ({ data }: { data: Data | undefined }): void => {
    if (data !== undefined && data !== lastData) {
      lastData = data;
      listener?.(data);
    }
  };
  const unsubscribe = observer.subscribe(notifyListener);
  notifyListener(observer.getCurrentResult());
  return unsubscribe;
}

/** Spread into `infiniteQueryOptions` for a `{items, nextCursor}` list. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null =>
    page.nextCursor,
};

export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor: string | null;
    limit: number;
  }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await fetchPage({ cursor, limit: 200 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
