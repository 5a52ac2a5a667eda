import type { AppModule } from '../../shared';
import { FaresScreen } from './screens/fares/fares.screen';
import { startFareCache } from './services/fare-cache.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      fare: typeof en;
    }
    interface ScreenParams {
      Fares: { shiftId: string; tripId: string };
    }
  }
}

export const fareModule: AppModule = {
  name: 'fare',
  translations: { en, ar },
  screens: [{ name: 'Fares', role: 'driver', component: FaresScreen }],
  tasks: { driver: [startFareCache] },
};
