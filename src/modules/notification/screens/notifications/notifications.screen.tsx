import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PagedList, Screen } from '../../../../shared';
import { NotificationRow } from '../../components/notification-row.component';
import { NotificationsOffBanner } from '../../components/notifications-off-banner.component';
import { useNotificationsViewModel } from './notifications.view-model';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notification');
  const viewModel = useNotificationsViewModel();
  const { unreadCount } = viewModel;
  return (
    <Screen
      title={t('title')}
      subtitle={unreadCount > 0 ? t('unread', { unreadCount }) : undefined}
      actions={
        unreadCount > 0 && (
          <Button
            variant="link"
            label={t('markAllRead')}
            isBusy={viewModel.isMarkingAll}
            onPress={viewModel.markAllRead}
          />
        )
      }
    >
      <PagedList
        query={viewModel.query}
        header={viewModel.isPermissionMissing && <NotificationsOffBanner />}
        getKey={notification => notification.id}
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            isUnread={viewModel.isUnread(notification)}
            onPress={() => viewModel.openItem(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('emptyTitle')}
            message={t(`emptyMessage.${viewModel.role}`)}
          />
        }
      />
    </Screen>
  );
}
