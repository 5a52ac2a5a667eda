import type { Schemas } from '../../core';
import type { AppModule } from '../../shared';
import { ar } from './translations/ar';
import { en } from './translations/en';

declare global {
  namespace Wardiya {
    interface Translations {
      message: typeof en;
    }
    interface WriteBodies {
      'message.send': Schemas['MessageCreate'];
      'message.ack': Schemas['QueuedBody'];
    }
    interface TabParams {
      Messages: undefined;
    }
    interface ScreenParams {
      DriverThread: { driverId: string };
      Broadcast: undefined;
      BroadcastReceipts: { messageId: string };
    }
  }
}

export const messageModule: AppModule = {
  name: 'message',
  translations: { en, ar },
};
