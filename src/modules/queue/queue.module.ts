import type { AppModule } from '../../shared';
import { QueueScreen } from './screens/queue/queue.screen';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      queue: typeof en;
    }
    interface ScreenParams {
      Queue: undefined;
    }
  }
}

export const queueModule: AppModule = {
  name: 'queue',
  translations: { en, ar },
  screens: [{ name: 'Queue', role: 'driver', component: QueueScreen }],
};
