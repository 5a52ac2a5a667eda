import type { AppModule } from '../../shared';
import { NotificationsScreen } from './screens/notifications/notifications.screen';
import { handleAlertPress } from './services/open-notification.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      notification: typeof en;
    }
    interface ScreenParams {
      Notifications: undefined;
    }
  }
}

export const notificationModule: AppModule = {
  name: 'notification',
  translations: { en, ar },
  screens: [{ name: 'Notifications', component: NotificationsScreen }],
  onNotificationPress: handleAlertPress,
};
