import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      route: typeof en;
    }
    interface ScreenParams {
      Routes: undefined;
      RouteEditor: { routeId?: string } | undefined;
    }
  }
}

export const routeModule: AppModule = {
  name: 'route',
  translations: { en, ar },
};
