import type { AppModule } from '../../shared';
import { cacheShifts } from './services/schedule.service';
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
  tasks: { driver: [cacheShifts] },
};
