import type { AppModule } from '../../shared';
import { ShiftDetailScreen } from './screens/shift-detail/shift-detail.screen';
import { followTripEvents } from './services/trip-events.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      trip: typeof en;
    }
    interface ScreenParams {
      ShiftDetail: { shiftId: string };
    }
  }
}

export const tripModule: AppModule = {
  name: 'trip',
  translations: { en, ar },
  screens: [{ name: 'ShiftDetail', component: ShiftDetailScreen }],
  tasks: { driver: [followTripEvents] },
};
