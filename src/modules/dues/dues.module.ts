import { useTranslation } from 'react-i18next';

import type { AppModule } from '../../shared';
import { useUnreadNotifications } from '../notification';
import { useDuesBadgeCount } from './hooks/driver-dues.hook';
import { AccountScreen } from './screens/account/account.screen';
import { DispatcherDuesScreen } from './screens/dispatcher-dues/dispatcher-dues.screen';
import { DriverDuesScreen } from './screens/driver-dues/driver-dues.screen';
import { DUES_TASKS } from './services/dues-tasks.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      dues: typeof en;
    }
    interface ScreenParams {
      DueAccount: { accountKey: string; accountRef: string };
    }
    interface TabParams {
      Dues: { notificationId?: string } | undefined;
    }
  }
}

const TAB = {
  name: 'Dues',
  icon: 'wallet',
  useLabel: () => useTranslation('dues').t('title'),
} as const;

export const duesModule: AppModule = {
  name: 'dues',
  translations: { en, ar },
  screens: [
    { name: 'DueAccount', role: 'dispatcher', component: AccountScreen },
  ],
  tabs: [
    {
      ...TAB,
      role: 'driver',
      index: 2,
      component: DriverDuesScreen,
      useBadgeCount: useDuesBadgeCount,
    },
    {
      ...TAB,
      role: 'dispatcher',
      index: 3,
      component: DispatcherDuesScreen,
      useBadgeCount: () => useUnreadNotifications().length,
    },
  ],
  tasks: DUES_TASKS,
};
