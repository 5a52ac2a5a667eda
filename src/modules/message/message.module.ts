import { useTranslation } from 'react-i18next';

import type { User } from '../../core';
import { openTab, type AppModule } from '../../shared';
import { useUnreadMessages } from './hooks/unread-messages.hook';
import { BroadcastReceiptsScreen } from './screens/broadcast-receipts/broadcast-receipts.screen';
import { BroadcastScreen } from './screens/broadcast/broadcast.screen';
import { DriverThreadScreen } from './screens/driver-thread/driver-thread.screen';
import { MessagesScreen } from './screens/messages/messages.screen';
import {
  MESSAGE_NOTIFICATION_TYPE,
  startMessageAlerts,
} from './services/message-alerts.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      message: typeof en;
    }
    interface TabParams {
      Messages: undefined;
    }
    interface ScreenParams {
      DriverThread: { driverId: string };
      Broadcast: { driver?: User } | undefined;
      BroadcastReceipts: { messageId: string };
    }
  }
}

export const messageModule: AppModule = {
  name: 'message',
  translations: { en, ar },
  tabs: [
    {
      name: 'Messages',
      role: 'driver',
      index: 1,
      icon: 'chatbubbles',
      component: MessagesScreen,
      useLabel: () => useTranslation('message').t('tab'),
      useBadgeCount: () => useUnreadMessages().totalCount,
    },
  ],
  screens: [
    { name: 'DriverThread', role: 'dispatcher', component: DriverThreadScreen },
    { name: 'Broadcast', role: 'dispatcher', component: BroadcastScreen },
    {
      name: 'BroadcastReceipts',
      role: 'dispatcher',
      component: BroadcastReceiptsScreen,
    },
  ],
  tasks: { driver: [startMessageAlerts] },
  onNotificationPress({ type }, navigation) {
    if (type === MESSAGE_NOTIFICATION_TYPE) {
      openTab(navigation, 'Messages');
    }
  },
};
