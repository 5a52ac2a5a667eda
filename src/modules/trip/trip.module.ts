import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      trip: typeof en;
    }
  }
}

export const tripModule: AppModule = {
  name: 'trip',
  translations: { en, ar },
};
