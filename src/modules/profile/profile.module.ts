import { useTranslation } from 'react-i18next';

import type { AppModule } from '../../shared';
import { ProfileScreen } from './screens/profile/profile.screen';
import { RatingsScreen } from './screens/ratings/ratings.screen';
import { ShiftHistoryScreen } from './screens/shift-history/shift-history.screen';
import { StaffCardScreen } from './screens/staff-card/staff-card.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      profile: typeof en;
    }
    interface ScreenParams {
      Ratings: undefined;
      ShiftHistory: undefined;
      StaffCard: undefined;
    }
    interface TabParams {
      Profile: undefined;
    }
  }
}

export const profileModule: AppModule = {
  name: 'profile',
  translations: { en, ar },
  screens: [
    { name: 'Ratings', role: 'driver', component: RatingsScreen },
    { name: 'ShiftHistory', role: 'driver', component: ShiftHistoryScreen },
    {
      name: 'StaffCard',
      role: 'driver',
      component: StaffCardScreen,
      options: { animation: 'slide_from_bottom' },
    },
  ],
  tabs: [
    {
      name: 'Profile',
      role: 'driver',
      index: 3,
      icon: 'person',
      component: ProfileScreen,
      useLabel: () => useTranslation('profile').t('title'),
    },
  ],
};
