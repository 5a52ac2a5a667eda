import type { AppModule } from '../../shared';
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
};
