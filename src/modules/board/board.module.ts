import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      board: typeof en;
    }

    interface TabParams {
      Board: undefined;
    }
  }
}

export const boardModule: AppModule = {
  name: 'board',
  translations: { en, ar },
  tabs: [
    {
      name: 'Board',
      role: 'dispatcher',
      index: 0,
      icon: 'speedometer',
      component: () => null,
      useLabel: () => 'Board',
    },
  ],
};
