import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices, type QueryMeta } from '../../../core';

export const MESSAGE_EVENTS: QueryMeta['events'] = [
  'message:new',
  'receipt:updated',
];

export const messageKeys = {
  all: ['messages'] as const,
  pending: ['messages', 'pending'] as const,
  threads: ['messages', 'threads'] as const,
  thread: (driverId: string) => ['messages', 'threads', driverId] as const,
  history: (driverId: string) => ['messages', 'history', driverId] as const,
};

export function buildPendingMessagesQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: messageKeys.pending,
    queryFn: () => api.get('/messages/pending'),
    meta: {
      events: MESSAGE_EVENTS,
      writeKinds: ['message.ack'],
      isPersisted: true,
    },
  });
}

/** The messages of one driver's thread, newest first. A driver's own are kept for offline use. */
export function buildHistoryQuery(
  { api, store }: AppServices,
  driverId: string,
) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: messageKeys.history(driverId),
    queryFn: ({ pageParam: cursor }) =>
      api.get('/messages', { query: { driverId, cursor } }),
    meta: {
      events: MESSAGE_EVENTS,
      writeKinds: ['message.send', 'message.ack'],
      isPersisted: store.getState().session.user?.id === driverId,
    },
  });
}

export function buildThreadsQuery({ api }: AppServices) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: messageKeys.threads,
    queryFn: ({ pageParam: cursor }) =>
      api.get('/threads', { query: { cursor } }),
    meta: { events: MESSAGE_EVENTS },
  });
}

export function buildThreadQuery({ api }: AppServices, driverId: string) {
  return queryOptions({
    queryKey: messageKeys.thread(driverId),
    queryFn: () =>
      api.get('/threads/{driver_id}', { path: { driver_id: driverId } }),
  });
}
