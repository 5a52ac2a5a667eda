import type { AppModule } from '../../shared';
import { startAccountSync } from './services/account-sync.service';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      auth: typeof en;
    }
  }
}

export const authModule: AppModule = {
  name: 'auth',
  translations: { en, ar },
  tasks: { driver: [startAccountSync], dispatcher: [startAccountSync] },
};
