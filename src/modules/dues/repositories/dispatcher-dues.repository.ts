import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  CURSOR_PAGING,
  fetchAllPages,
  type AppServices,
  type QueryMeta,
} from '../../../core';
import type { AccountFilter } from '../dues.interface';

const LIVE_META: QueryMeta = { events: ['dues:updated'] };
const HISTORY_PAGE_SIZE = 15;
/** No event reports that another user has seen a notification. */
const HISTORY_POLL_INTERVAL_MS = 15_000;

export function buildSummaryQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['dues', 'summary'],
    queryFn: () => api.get('/dues/summary'),
    meta: LIVE_META,
  });
}

export function buildAccountsQuery(
  { api }: AppServices,
  filter: AccountFilter,
) {
  return infiniteQueryOptions({
    queryKey: ['dues', 'accounts', filter],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/dues/accounts', { query: { ...filter, cursor } }),
    ...CURSOR_PAGING,
    meta: LIVE_META,
  });
}

export function buildSettlementsQuery(
  { api }: AppServices,
  search: string | undefined,
) {
  return infiniteQueryOptions({
    queryKey: ['dues', 'settlements', search],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/settlements', { query: { search, cursor } }),
    ...CURSOR_PAGING,
    meta: LIVE_META,
  });
}

export function buildAccountQuery({ api }: AppServices, accountKey: string) {
  return queryOptions({
    queryKey: ['dues', 'account', accountKey],
    async queryFn() {
      const [{ pause }, dues] = await Promise.all([
        api.get('/dues/accounts/{account}', { path: { account: accountKey } }),
        fetchAllPages(page =>
          api.get('/dues', { query: { ...page, accountKey } }),
        ),
      ]);
      return { pause, dues };
    },
    meta: LIVE_META,
  });
}

export function buildHistoryQuery({ api }: AppServices, accountKey: string) {
  return infiniteQueryOptions({
    queryKey: ['dues', 'history', accountKey],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/dues/accounts/{account}/history', {
        path: { account: accountKey },
        query: { cursor, limit: HISTORY_PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
    refetchInterval: HISTORY_POLL_INTERVAL_MS,
    meta: LIVE_META,
  });
}

export function refetchDues({ queryClient }: AppServices): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['dues'] });
}
