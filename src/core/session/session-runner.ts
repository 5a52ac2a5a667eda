import { AppState as NativeAppState } from 'react-native';

import type { Unsubscribe } from '../../platform';
import type { User } from '../api/api.interface';
import { invalidateOnEvents } from '../query/event-invalidation';
import {
  persistQueries,
  removeStoredQueries,
  restoreQueries,
} from '../query/query-persistence';
import type { AppServices, SessionTask } from '../services.interface';
import { observeState } from '../state.util';
import { retryUntilResolved } from '../timing.util';
import { runtimeActions } from './runtime.slice';
import { selectIsOnline } from './session.selector';

const MAX_CACHE_READ_COUNT = 3;

function resumeOnSignals(services: AppServices): Unsubscribe[] {
  const { adapters, queue, realtime, store } = services;
  const resumeSync = (): void => {
    realtime.reconnectNow();
    queue.flushQueue();
  };
  const foregroundSubscription = NativeAppState.addEventListener(
    'change',
    status => status === 'active' && resumeSync(),
  );
  return [
    () => foregroundSubscription.remove(),
    adapters.network.onChange(isConnected => {
      if (!isConnected) {
        store.dispatch(runtimeActions.setOnline(false));
      } else if (!selectIsOnline(store.getState())) {
        resumeSync();
      }
    }),
    realtime.onConnect(() => queue.flushQueue()),
  ];
}

function startUserSession(
  services: AppServices,
  user: User,
  tasks: SessionTask[],
): Unsubscribe {
  const { adapters, queryClient, queue, realtime, store } = services;
  const controller = new AbortController();
  let stopCallbacks: Unsubscribe[] = [];

  let cacheReadCount = 0;

  async function loadStoredData(): Promise<void> {
    // The server can replace an unreadable cache. Nothing can replace the queue.
    if (cacheReadCount++ < MAX_CACHE_READ_COUNT) {
      await restoreQueries(queryClient, adapters.storage, user.id);
    }
    await queue.loadItems(user.id, controller.signal);
  }

  retryUntilResolved(loadStoredData, controller.signal).then(() => {
    if (controller.signal.aborted) {
      return;
    }
    stopCallbacks = [
      persistQueries(queryClient, adapters.storage, user.id),
      invalidateOnEvents(queryClient, realtime),
      ...tasks.map(startTask => startTask(services, user)),
      realtime.openConnection(),
      ...resumeOnSignals(services),
    ];
    store.dispatch(runtimeActions.setLoadedUserId(user.id));
    queue.flushQueue();
  });

  return () => {
    controller.abort();
    store.dispatch(runtimeActions.setLoadedUserId(null));
    stopCallbacks.forEach(stopCallback => stopCallback());
    queue.unloadItems();
    queryClient.clear();
    if (store.getState().session.user?.id !== user.id) {
      // Keys are per user, so a failed removal shows nothing to the next one.
      removeStoredQueries(adapters.storage, user.id).catch(() => undefined);
    }
  };
}

/** Runs the queue, the socket and `getTasks(user)` for as long as a user is signed in. */
export function runUserSessions(
  services: AppServices,
  getTasks: (user: User) => SessionTask[],
): Unsubscribe {
  let stopSession: Unsubscribe | null = null;
  const stopObserving = observeState(
    services.store,
    state => state.session.user?.id,
    () => {
      stopSession?.();
      const { user } = services.store.getState().session;
      stopSession = user && startUserSession(services, user, getTasks(user));
    },
  );
  return () => {
    stopObserving();
    stopSession?.();
  };
}
