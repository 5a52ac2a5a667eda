import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      profile: typeof en;
    }

    interface TabParams {
      Profile: undefined;
    }
  }
}

export const profileModule: AppModule = {
  name: 'profile',
  translations: { en, ar },
};
