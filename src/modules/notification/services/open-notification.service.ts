import type { AppServices } from '../../../core';
import { openTab, type AppModule, type AppNavigation } from '../../../shared';
import type { AppNotification } from '../notification.interface';
import { markNotificationsRead } from '../repositories/notification.repository';
import { DUES_CHANNEL_ID } from './alerts.service';

/** Opens the dues that `notification` is about. If the read mark fails, it stays unread. */
export function openNotification(
  services: AppServices,
  navigation: Pick<AppNavigation, 'navigate'>,
  notification: Pick<AppNotification, 'id' | 'revision'>,
): void {
  openTab(navigation, 'Dues', { notificationId: notification.id });
  markNotificationsRead(services, [notification]).catch(() => undefined);
}

export const handleAlertPress: AppModule['onNotificationPress'] = (
  { channelId, id, revision },
  navigation,
  services,
) => {
  if (channelId === DUES_CHANNEL_ID && id) {
    openNotification(services, navigation, { id, revision: Number(revision) });
  }
};
