import type { AppModule } from '../../shared';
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
};
