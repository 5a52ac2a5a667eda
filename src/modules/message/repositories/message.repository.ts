import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  CURSOR_PAGING,
  type AppServices,
  type QueryMeta,
  type User,
} from '../../../core';
import { isShiftOpen } from '../../shift';
import type { MessageContent } from '../message.interface';
import { addPendingMessage } from '../utils/thread.util';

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

/** A broadcast would make the whole fleet refetch at once, so drivers use `cacheIncomingMessage`. */
function getRefetchEvents(store: AppServices['store']): QueryMeta['events'] {
  const isDriver = store.getState().session.user?.role === 'driver';
  return isDriver ? ['receipt:updated'] : MESSAGE_EVENTS;
}

export function buildPendingMessagesQuery({ api, store }: AppServices) {
  return queryOptions({
    queryKey: messageKeys.pending,
    queryFn: () => api.get('/messages/pending'),
    meta: {
      events: getRefetchEvents(store),
      writeKinds: ['message.ack', 'message.read'],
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
      events: getRefetchEvents(store),
      writeKinds: ['message.send', 'message.ack', 'message.read'],
      isPersisted: store.getState().session.user?.id === driverId,
    },
  });
}

/** Adds a message that the cache does not have yet to a driver's pending messages and history. */
export async function cacheIncomingMessage(
  services: AppServices,
  driverId: string,
  content: MessageContent,
): Promise<void> {
  const { queryClient } = services;
  const { queryKey } = buildPendingMessagesQuery(services);
  const message = { ...content, readAt: null, ackAt: null };
  const pending = queryClient.setQueryData(
    queryKey,
    cached => cached && addPendingMessage(cached, message),
  );
  queryClient.setQueryData(
    buildHistoryQuery(services, driverId).queryKey,
    cached =>
      cached && {
        ...cached,
        pages: cached.pages.map((page, index) =>
          index === 0 ? { ...page, items: [message, ...page.items] } : page,
        ),
      },
  );
  // A fetch that is under way may have been answered before the message was stored.
  const filters = { queryKey: messageKeys.all };
  if (pending === undefined || queryClient.isFetching(filters) > 0) {
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }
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

/** The driver's first active or assigned shift of today. */
export function buildOpenShiftQuery(
  { api }: AppServices,
  driver: User | undefined,
) {
  return queryOptions({
    queryKey: ['thread-shift', driver?.id],
    queryFn: () => api.get('/shifts', { query: { search: driver?.staffId } }),
    select: ({ items }) =>
      items.find(shift => shift.driverId === driver?.id && isShiftOpen(shift)),
    enabled: driver !== undefined,
    meta: { events: ['shift:updated'] },
  });
}
