import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      notification: typeof en;
    }
  }
}

export const notificationModule: AppModule = {
  name: 'notification',
  translations: { en, ar },
};
