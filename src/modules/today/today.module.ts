import { useTranslation } from 'react-i18next';

import type { AppModule } from '../../shared';
import { ShiftSummaryScreen } from './screens/shift-summary/shift-summary.screen';
import { TodayScreen } from './screens/today/today.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      today: typeof en;
    }
    interface ScreenParams {
      ShiftSummary: { shiftId: string };
    }
    interface TabParams {
      Today: undefined;
    }
  }
}

export const todayModule: AppModule = {
  name: 'today',
  translations: { en, ar },
  screens: [{ name: 'ShiftSummary', component: ShiftSummaryScreen }],
  tabs: [
    {
      name: 'Today',
      role: 'driver',
      index: 0,
      icon: 'today',
      component: TodayScreen,
      useLabel: () => useTranslation('today').t('tab'),
    },
  ],
};
