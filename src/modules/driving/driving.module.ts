import type { AppModule } from '../../shared';
import { TripScreen } from './screens/trip/trip.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      driving: typeof en;
    }
    interface ScreenParams {
      Trip: { shiftId: string; tripId: string };
    }
  }
}

export const drivingModule: AppModule = {
  name: 'driving',
  translations: { en, ar },
  screens: [{ name: 'Trip', component: TripScreen }],
};
