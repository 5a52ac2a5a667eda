import { useTranslation } from 'react-i18next';

import type { AppModule } from '../../shared';
import { useOpenDeletionCount } from './hooks/open-deletion-count.hook';
import { ChangePasswordScreen } from './screens/change-password/change-password.screen';
import { DeletionRequestScreen } from './screens/deletion-request/deletion-request.screen';
import { DeletionRequestsScreen } from './screens/deletion-requests/deletion-requests.screen';
import { ManageScreen } from './screens/manage/manage.screen';
import { SettingsScreen } from './screens/settings/settings.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      settings: typeof en;
    }
    interface ScreenParams {
      ChangePassword: undefined;
      DeletionRequest: { requestId: string };
      DeletionRequests: undefined;
      Settings: undefined;
    }
    interface TabParams {
      Manage: undefined;
    }
  }
}

export const settingsModule: AppModule = {
  name: 'settings',
  translations: { en, ar },
  screens: [
    { name: 'Settings', component: SettingsScreen },
    { name: 'ChangePassword', component: ChangePasswordScreen },
    {
      name: 'DeletionRequests',
      role: 'dispatcher',
      component: DeletionRequestsScreen,
    },
    {
      name: 'DeletionRequest',
      role: 'dispatcher',
      component: DeletionRequestScreen,
    },
  ],
  tabs: [
    {
      name: 'Manage',
      role: 'dispatcher',
      index: 4,
      icon: 'grid',
      component: ManageScreen,
      useLabel: () => useTranslation('settings').t('manage.title'),
      useBadgeCount: useOpenDeletionCount,
    },
  ],
};
