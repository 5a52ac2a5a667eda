import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices } from '../../../core';
import type { MessageAddress } from '../message.interface';
import { MESSAGE_EVENTS, messageKeys } from './message.repository';

// Each broadcast of a page costs the server a count over all its recipients.
const BROADCAST_PAGE_SIZE = 15;

const broadcastKeys = {
  list: [...messageKeys.all, 'broadcasts'] as const,
  detail: (messageId: string) => [...broadcastKeys.list, messageId] as const,
  receipts: (messageId: string, isConfirmed: boolean) =>
    [...broadcastKeys.detail(messageId), { isConfirmed }] as const,
  audience: (address: MessageAddress | null) =>
    [...messageKeys.all, 'audience', address] as const,
};

export function buildBroadcastsQuery({ api }: AppServices) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: broadcastKeys.list,
    queryFn: ({ pageParam: cursor }) =>
      api.get('/broadcasts', { query: { cursor, limit: BROADCAST_PAGE_SIZE } }),
    meta: { events: MESSAGE_EVENTS },
  });
}

export function buildBroadcastQuery({ api }: AppServices, messageId: string) {
  return queryOptions({
    queryKey: broadcastKeys.detail(messageId),
    queryFn: () =>
      api.get('/broadcasts/{message_id}', { path: { message_id: messageId } }),
    meta: { events: ['receipt:updated'] },
  });
}

export function buildReceiptsQuery(
  { api }: AppServices,
  messageId: string,
  isConfirmed: boolean,
) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: broadcastKeys.receipts(messageId, isConfirmed),
    queryFn: ({ pageParam: cursor }) =>
      api.get('/messages/{message_id}/receipts', {
        path: { message_id: messageId },
        query: { cursor, isConfirmed },
      }),
    meta: { events: ['receipt:updated'] },
    staleTime: 0,
  });
}

/** Idle while `address` is null. */
export function buildAudienceQuery(
  { api }: AppServices,
  address: MessageAddress | null,
) {
  return queryOptions({
    queryKey: broadcastKeys.audience(address),
    queryFn: address
      ? () => api.get('/broadcasts/audience', { query: address })
      : skipToken,
    meta: { events: ['shift:updated'] },
    staleTime: 0,
  });
}
