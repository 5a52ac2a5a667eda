import type { AppModule } from '../../shared';
import { LocationDisclosure } from './components/location-disclosure.component';
import { trackShifts } from './services/tracking.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      guidance: typeof en;
    }
  }
}

export const guidanceModule: AppModule = {
  name: 'guidance',
  translations: { en, ar },
  tasks: { driver: [trackShifts] },
  overlays: { driver: LocationDisclosure },
};
