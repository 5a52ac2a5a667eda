import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      report: typeof en;
    }
    interface ScreenParams {
      NewReport: undefined;
    }
    interface TabParams {
      Inbox: undefined;
    }
  }
}

export const reportModule: AppModule = {
  name: 'report',
  translations: { en, ar },
};
