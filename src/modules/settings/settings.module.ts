import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      settings: typeof en;
    }
    interface ScreenParams {
      Settings: undefined;
    }
    interface TabParams {
      Manage: undefined;
    }
  }
}

export const settingsModule: AppModule = {
  name: 'settings',
  translations: { en, ar },
};
