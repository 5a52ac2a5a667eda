import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Persistor } from 'redux-persist';

import type { PlatformAdapters, Unsubscribe } from '../platform';
import type { ApiClient, User } from './api/api.interface';
import type { Clock } from './clock/clock';
import type { OfflineQueue } from './offline-queue/queue.interface';
import type { Realtime } from './realtime/realtime';
import type { TokenStore } from './session/token-store';
import type { AppStore } from './state.interface';

/** Created once by an entry point. It outlives the React tree, which Android may destroy. */
export interface AppServices {
  adapters: PlatformAdapters;
  api: ApiClient;
  clock: Clock;
  i18n: I18n;
  persistor: Persistor;
  queryClient: QueryClient;
  queue: OfflineQueue;
  realtime: Realtime;
  store: AppStore;
  tokenStore: TokenStore;
}

/** Work that runs outside React from sign-in or launch until sign-out. */
export type SessionTask = (services: AppServices, user: User) => Unsubscribe;
