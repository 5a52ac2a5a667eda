import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { useCurrentUser, useServices } from '../../../../core';
import {
  useAppNavigation,
  usePermission,
  useShowError,
} from '../../../../shared';
import { useIsUnread, useUnreadNotifications } from '../../hooks/unread.hook';
import type { AppNotification } from '../../notification.interface';
import {
  buildNotificationsQuery,
  markNotificationsRead,
} from '../../repositories/notification.repository';
import { openNotification } from '../../services/open-notification.service';

export function useNotificationsViewModel() {
  const services = useServices();
  const navigation = useAppNavigation();
  const unread = useUnreadNotifications();
  const { status } = usePermission('notifications');
  const { isPending, mutate } = useMutation({
    mutationFn: () => markNotificationsRead(services, unread),
    onError: useShowError(),
  });
  return {
    query: useInfiniteQuery(buildNotificationsQuery(services)),
    role: useCurrentUser().role,
    isPermissionMissing: status !== undefined && status !== 'granted',
    isUnread: useIsUnread(),
    unreadCount: unread.length,
    isMarkingAll: isPending,
    markAllRead: () => mutate(),
    openItem: (notification: AppNotification) =>
      openNotification(services, navigation, notification),
  };
}
