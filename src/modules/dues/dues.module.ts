import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      dues: typeof en;
    }

    interface TabParams {
      Dues: undefined;
    }
  }
}

export const duesModule: AppModule = {
  name: 'dues',
  translations: { en, ar },
};
