import { queryOptions, skipToken } from '@tanstack/react-query';

import { fetchAllPages, type AppServices, type QueryMeta } from '../../../core';

const FARE_DATA_META: QueryMeta = {
  events: ['dues:updated', 'due:pending', 'shift:updated'],
  writeKinds: ['fare.create', 'fare.void'],
  isPersisted: true,
};

export function buildDriverDuesQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['dues', 'driver'],
    queryFn: () => fetchAllPages(query => api.get('/dues', { query })),
    meta: FARE_DATA_META,
  });
}

export function buildRecentAccountsQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['dues', 'recent-accounts'],
    queryFn: () => api.get('/dues/recent-accounts'),
    refetchInterval: false,
    meta: { ...FARE_DATA_META, events: ['dues:updated'] },
  });
}

export function buildNotifiedDuesQuery(
  { api }: AppServices,
  notificationId: string | undefined,
) {
  return queryOptions({
    queryKey: ['dues', 'notified', notificationId],
    queryFn: notificationId
      ? () =>
          fetchAllPages(page =>
            api.get('/dues', { query: { ...page, notificationId } }),
          )
      : skipToken,
    meta: { events: ['due:pending'] },
  });
}
