import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices } from '../../../core';

const TOKEN_RETRY_INTERVAL_MS = 5_000;

export function buildMetricsQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['profile', 'metrics'],
    queryFn: () => api.get('/me/metrics'),
    meta: { events: ['shift:updated'], isPersisted: true },
  });
}

export function buildPastShiftsQuery({ api }: AppServices, pageSize: number) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: ['profile', 'shifts', pageSize],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/me/shifts', { query: { cursor, limit: pageSize } }),
    meta: { events: ['shift:updated'], isPersisted: true },
  });
}

export function buildRatingsQuery({ api }: AppServices) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: ['profile', 'ratings'],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/me/ratings', { query: { cursor } }),
  });
}

export function buildStaffTokenQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['staff-token'],
    queryFn: () => api.get('/me/staff-token'),
    // The token is a credential, so it is dropped as soon as no screen shows it.
    gcTime: 0,
    refetchInterval: ({ state: { data, error } }) =>
      data && !error ? data.refreshIntervalSec * 1000 : TOKEN_RETRY_INTERVAL_MS,
  });
}
