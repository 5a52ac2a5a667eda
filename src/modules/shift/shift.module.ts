import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      shift: typeof en;
    }
  }
}

export const shiftModule: AppModule = {
  name: 'shift',
  translations: { en, ar },
};
