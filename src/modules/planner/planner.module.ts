import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      planner: typeof en;
    }
    interface ScreenParams {
      ShiftPlanner: undefined;
    }
    interface TabParams {
      Shifts: undefined;
    }
  }
}

export const plannerModule: AppModule = {
  name: 'planner',
  translations: { en, ar },
};
