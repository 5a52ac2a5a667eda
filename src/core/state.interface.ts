import type { Store } from '@reduxjs/toolkit';

import type { QueueState } from './offline-queue/queue.slice';
import type { RuntimeState } from './session/runtime.slice';
import type { SessionState } from './session/session.slice';
import type { SettingsState } from './session/settings.slice';

declare global {
  namespace Wardiya {
    /** A module with a slice adds it here and to the root reducer. */
    interface State {
      session: SessionState;
      settings: SettingsState;
      runtime: RuntimeState;
      queue: QueueState;
    }
  }
}

export type AppState = Wardiya.State;
export type AppStore = Store<AppState>;
