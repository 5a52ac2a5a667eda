import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      today: typeof en;
    }
    interface ScreenParams {
      ShiftDetail: { shiftId: string };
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
  tabs: [
    {
      name: 'Today',
      role: 'driver',
      index: 0,
      icon: 'today',
      component: () => null,
      useLabel: () => 'Today',
    },
  ],
};
