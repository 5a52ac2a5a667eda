import type { AppConfig } from './config/app-config.interface';
import {
  createApiClient,
  createClock,
  createI18n,
  createOfflineQueue,
  createQueryClient,
  createRealtime,
  createTokenStore,
  createTransport,
  observeState,
  queueActions,
  runtimeActions,
  runUserSessions,
  selectIsOnline,
  selectLanguage,
  sessionActions,
  settingsActions,
  type AppServices,
} from './core';
import { APP_MODULES } from './modules';
import type { PlatformAdapters, Unsubscribe } from './platform';
import { commonTranslations } from './shared';
import { createAppStore } from './store';

function followLanguage(services: AppServices): Unsubscribe {
  const { adapters, i18n, persistor, store } = services;
  store.dispatch(settingsActions.initializeLanguage(adapters.device.language));
  return observeState(store, selectLanguage, async language => {
    i18n.changeLanguage(language);
    // A change of direction restarts the app, so the state must be on disk first.
    await Promise.resolve();
    await persistor.flush();
    adapters.layoutDirection.apply(language === 'ar' ? 'rtl' : 'ltr');
  });
}

/** Builds the services and starts them once the stored state has been read. */
export function createAppServices(
  adapters: PlatformAdapters,
  config: AppConfig,
): AppServices & { stopServices(): void } {
  const controller = new AbortController();
  const { store, persistor } = createAppStore(
    adapters.storage,
    controller.signal,
    startServices,
  );
  const setOnline = (isOnline: boolean): void => {
    if (selectIsOnline(store.getState()) !== isOnline) {
      store.dispatch(runtimeActions.setOnline(isOnline));
    }
  };
  const clock = createClock(store);
  const sendRequest = createTransport(config.serverUrl, {
    onResponse(serverTimeMs, sentAtMs) {
      clock.recordServerTime(serverTimeMs, sentAtMs);
      setOnline(true);
    },
    onUnreachable: () => setOnline(false),
  });
  const tokenStore = createTokenStore(adapters.secureStorage, sendRequest, () =>
    store.dispatch(sessionActions.endSession({ hasExpired: true })),
  );
  const api = createApiClient(sendRequest, tokenStore);
  const queryClient = createQueryClient();
  const services: AppServices = {
    adapters,
    api,
    clock,
    persistor,
    queryClient,
    store,
    tokenStore,
    i18n: createI18n({
      common: commonTranslations,
      ...Object.fromEntries(
        APP_MODULES.map(({ name, translations }) => [name, translations]),
      ),
    }),
    queue: createOfflineQueue({
      api,
      clock,
      queryClient,
      storage: adapters.storage,
      isOnline: () => selectIsOnline(store.getState()),
      onChange: items => store.dispatch(queueActions.setItems(items)),
    }),
    realtime: createRealtime(config.serverUrl, tokenStore, adapters.push, () =>
      setOnline(true),
    ),
  };

  function startServices(): void {
    if (controller.signal.aborted) {
      return;
    }
    const stopLanguage = followLanguage(services);
    const stopSessions = runUserSessions(services, user =>
      APP_MODULES.flatMap(({ tasks }) => tasks?.[user.role] ?? []),
    );
    controller.signal.addEventListener('abort', () => {
      persistor.pause();
      stopLanguage();
      stopSessions();
    });
  }

  return { ...services, stopServices: () => controller.abort() };
}
