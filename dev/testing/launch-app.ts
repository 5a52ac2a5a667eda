import { createAppServices } from '../../src/app-services';
import {
  observeState,
  sessionActions,
  type AppServices,
  type AppState,
  type User,
} from '../../src/core';
import { createFakeAdapters, type FakeAdapters } from '../fakes/adapters.fake';
import { createMemoryStorage } from '../fakes/storage.fake';
import { buildUser, SERVER_CONFIG } from './factories';
import { HttpStub, type StubHandler } from './http-stub';
import { testMap } from './test-map';

export interface LaunchOptions {
  /** Null launches with whatever session `adapters.storage` holds. Defaults to a driver. */
  user?: User | null;
  /** Responses by route, such as `'GET /shifts/today'`. */
  handlers?: Record<string, StubHandler>;
  /** Pass those of an earlier launch to restart the app. */
  adapters?: FakeAdapters;
  http?: HttpStub;
}

export interface LaunchedApp {
  services: ReturnType<typeof createAppServices>;
  adapters: FakeAdapters;
  http: HttpStub;
}

const launchedApps: LaunchedApp[] = [];

export function stopLaunchedApps(): void {
  launchedApps.splice(0).forEach(({ services }) => services.stopServices());
}

afterEach(stopLaunchedApps);

export function createTestAdapters(): FakeAdapters {
  return createFakeAdapters(createMemoryStorage(), testMap);
}

export function waitForState(
  { store }: AppServices,
  predicate: (state: AppState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    observeState(store, predicate, isMet => isMet && resolve());
  });
}

export async function signInUser(
  services: AppServices,
  user: User,
): Promise<void> {
  await services.tokenStore.saveTokens({
    userId: user.id,
    accessToken: `access-${user.id}`,
    refreshToken: `refresh-${user.id}`,
  });
  services.store.dispatch(sessionActions.setServerConfig(SERVER_CONFIG));
  services.store.dispatch(sessionActions.startSession(user));
  await waitForState(services, state => state.runtime.loadedUserId === user.id);
}

/** Starts the app's real services, session tasks included, without rendering anything. */
export async function launchApp({
  user = buildUser(),
  handlers,
  adapters = createTestAdapters(),
  http = new HttpStub({ 'GET /config': SERVER_CONFIG, ...handlers }),
}: LaunchOptions = {}): Promise<LaunchedApp> {
  const services = createAppServices(adapters, {
    serverUrl: 'https://server.test',
  });
  const app = { services, adapters, http };
  launchedApps.push(app);
  await waitForState(
    services,
    ({ settings, session, runtime }) =>
      settings.language !== null &&
      (session.user?.id ?? null) === runtime.loadedUserId,
  );
  if (user) {
    await signInUser(services, user);
  }
  return app;
}
