import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useAppNavigation } from '../../../shared';
import { useUnreadNotifications } from '../hooks/unread.hook';

export function NotificationBell({
  variant = 'outline',
}: {
  variant?: 'outline' | 'plain';
}): ReactElement {
  const { t } = useTranslation('notification');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().length;
  return (
    <IconButton
      icon="notifications-outline"
      variant={variant}
      label={unreadCount > 0 ? t('bellUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
