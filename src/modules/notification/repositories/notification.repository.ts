import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  CURSOR_PAGING,
  fetchAllPages,
  type AppServices,
  type QueryMeta,
} from '../../../core';
import type { AppNotification } from '../notification.interface';

const MAX_READ_BATCH_SIZE = 200;

const NOTIFICATION_META: QueryMeta = {
  writeKinds: ['notification.read'],
  isPersisted: true,
};

/** Newest first. `applyNotification` keeps it current between polls. */
export function buildUnreadQuery({ api }: AppServices) {
  return queryOptions({
    queryKey: ['notifications', 'unread'],
    queryFn: () =>
      fetchAllPages(page =>
        api.get('/notifications', { query: { ...page, isUnread: true } }),
      ),
    meta: NOTIFICATION_META,
  });
}

export function buildNotificationsQuery({ api }: AppServices) {
  return infiniteQueryOptions({
    queryKey: ['notifications', 'all'],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/notifications', { query: { cursor } }),
    ...CURSOR_PAGING,
    meta: NOTIFICATION_META,
  });
}

function refetchNotifications({ queryClient }: AppServices): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

/** Puts an event's notification in the cache, so that a push alerts without a request. */
export async function applyNotification(
  services: AppServices,
  notification: AppNotification,
): Promise<void> {
  const { queryClient } = services;
  const { queryKey } = buildUnreadQuery(services);
  const isUnread = !notification.readAt && !notification.withdrawnAt;
  // A response that is on its way may predate the event.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (items = []) => {
    const known = items.find(item => item.id === notification.id);
    if (known && known.revision > notification.revision) {
      return items;
    }
    const others = items.filter(item => item !== known);
    return isUnread ? [notification, ...others] : others;
  });
  await refetchNotifications(services);
}

/** A driver's read marks are queued, so they hold offline. `POST /sync` accepts no dispatcher. */
export async function markNotificationsRead(
  services: AppServices,
  notifications: Pick<AppNotification, 'id' | 'revision'>[],
): Promise<void> {
  const { adapters, api, queue, store } = services;
  const isDriver = store.getState().session.user?.role === 'driver';
  const revisions = notifications.map(({ id, revision }) => ({ id, revision }));
  while (revisions.length > 0) {
    const body = { notifications: revisions.splice(0, MAX_READ_BATCH_SIZE) };
    if (isDriver) {
      await queue.enqueueWrite({ kind: 'notification.read', body });
      body.notifications.forEach(({ id }) => adapters.notifications.cancel(id));
    } else {
      await api.post('/notifications/read', { body });
      await refetchNotifications(services);
    }
  }
}
