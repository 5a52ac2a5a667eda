import { useQuery } from '@tanstack/react-query';

import {
  createWritesSelector,
  useAppSelector,
  useServices,
} from '../../../core';
import type { AppNotification } from '../notification.interface';
import { buildUnreadQuery } from '../repositories/notification.repository';

const selectReadWrites = createWritesSelector('notification.read');

/** Returns a predicate that takes the queued read marks into account. */
export function useIsUnread(): (notification: AppNotification) => boolean {
  const marks = useAppSelector(selectReadWrites).flatMap(
    ({ body }) => body.notifications,
  );
  return ({ id, revision, readAt }) =>
    readAt === null &&
    !marks.some(mark => mark.id === id && mark.revision === revision);
}

export function useUnreadNotifications(): AppNotification[] {
  const { data = [] } = useQuery(buildUnreadQuery(useServices()));
  return data.filter(useIsUnread());
}
