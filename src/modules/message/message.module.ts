import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      message: typeof en;
    }
    interface ScreenParams {
      DriverThread: { driverId: string };
    }
    interface TabParams {
      Messages: undefined;
    }
  }
}

export const messageModule: AppModule = {
  name: 'message',
  translations: { en, ar },
};
