import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  CURSOR_PAGING,
  type AppServices,
  type QueryMeta,
  type Schemas,
} from '../../../core';

const META: QueryMeta = { events: ['deletion:updated'] };

export function buildOwnDeletionQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['deletion', 'own'],
    queryFn: () => api.get('/me/deletion-request'),
  });
}

export function buildDeletionSummaryQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['deletion', 'summary'],
    queryFn: () => api.get('/deletion-requests/summary'),
    meta: META,
  });
}

export function buildDeletionListQuery(
  { api }: AppServices,
  status: Schemas['DeletionStatus'],
) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: ['deletion', 'list', status],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/deletion-requests', { query: { status, cursor } }),
    meta: META,
  });
}

export function buildDeletionDetailQuery(
  { api }: AppServices,
  requestId: string,
) {
  return queryOptions({
    queryKey: ['deletion', 'detail', requestId],
    queryFn: () =>
      api.get('/deletion-requests/{request_id}', {
        path: { request_id: requestId },
      }),
    meta: META,
  });
}

export async function requestOwnDeletion(services: AppServices): Promise<void> {
  const request = await services.api.post('/deletion-requests');
  services.queryClient.setQueryData(buildOwnDeletionQuery(services).queryKey, {
    request,
  });
}

export async function completeDeletion(
  services: AppServices,
  requestId: string,
): Promise<void> {
  const { api, queryClient } = services;
  const request = await api.post('/deletion-requests/{request_id}/complete', {
    path: { request_id: requestId },
  });
  queryClient.setQueryData(
    buildDeletionDetailQuery(services, requestId).queryKey,
    {
      ...request,
      preview: null,
    },
  );
  // The erased name can be in any cached list.
  queryClient.invalidateQueries();
}
