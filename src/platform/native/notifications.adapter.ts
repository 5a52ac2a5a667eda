import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  EventType,
  type Event,
} from 'react-native-notify-kit';

import type {
  NotificationData,
  NotificationsAdapter,
} from '../adapters.interface';

// Android has no per-notification mute. A group member that leaves alerting to its summary makes
// no sound and no heads-up display, which is how NotificationCompat.setSilent works.
const ANDROID_SILENT_OPTIONS = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

/** Registers the background event handler, so call it once, while the entry point loads. */
export function createNotificationsAdapter(): NotificationsAdapter {
  const pressListeners = new Set<(data: NotificationData) => void>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      const data = (detail.notification?.data ?? {}) as NotificationData;
      pressListeners.forEach(listener => listener(data));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async show({ id, channel, title, body, isSilent, data }) {
      // For an existing channel this only updates the name, which follows the app's language.
      await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data,
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          importance: AndroidImportance.HIGH,
          pressAction: { id: 'default', launchActivity: 'default' },
          ...(isSilent && ANDROID_SILENT_OPTIONS),
        },
        ios: {
          interruptionLevel: isSilent ? 'passive' : 'active',
          foregroundPresentationOptions: {
            banner: !isSilent,
            sound: !isSilent,
            list: true,
          },
          ...(!isSilent && { sound: 'default' }),
        },
      });
    },
    cancel: id => notifee.cancelNotification(id),
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    async getLaunchData() {
      const launch = await notifee.getInitialNotification();
      return (
        (launch?.notification.data as NotificationData | undefined) ?? null
      );
    },
  };
}
