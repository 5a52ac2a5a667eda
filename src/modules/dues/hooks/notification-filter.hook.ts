import { openTab, useAppNavigation, useScreenParams } from '../../../shared';

/** The notification that opened the Dues tab, if any. */
export function useNotificationFilter(): {
  notificationId: string | undefined;
  clearNotificationFilter(): void;
} {
  const navigation = useAppNavigation();
  return {
    notificationId: useScreenParams<'Dues'>()?.notificationId,
    clearNotificationFilter: () =>
      openTab(navigation, 'Dues', { notificationId: undefined }),
  };
}
