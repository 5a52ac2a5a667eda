import { buildUser } from '../../../dev/testing/factories';
import { getLatestSocket } from '../../../dev/testing/fake-socket';
import {
  buildErrorResponse,
  throwTimeout,
} from '../../../dev/testing/http-stub';
import { launchApp, signInUser } from '../../../dev/testing/launch-app';
import { observeQuery, sessionActions } from '..';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

async function launchWithExpiredToken(refreshHandler) {
  const app = await launchApp({
    handlers: { 'POST /auth/refresh': refreshHandler },
  });
  app.http.handlers['GET /me'] = ({ authorization }) =>
    authorization === 'Bearer new-access'
      ? buildUser()
      : buildErrorResponse(401, 'token_expired');
  return app;
}

function getUser({ services }) {
  return services.store.getState().session.user;
}

function countFetches({ queryClient }, meta) {
  const queryFn = jest.fn(async () => null);
  const stopObserving = observeQuery(queryClient, {
    queryKey: ['under-test'],
    queryFn,
    meta,
  });
  stopCallbacks.push(stopObserving);
  return queryFn;
}

const stopCallbacks = [];

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  stopCallbacks.splice(0).forEach(stopCallback => stopCallback());
  jest.useRealTimers();
});

it('refreshes once when several calls get 401 together', async () => {
  const { http, services } = await launchWithExpiredToken(NEW_TOKENS);

  await Promise.all([1, 2, 3].map(() => services.api.get('/me')));

  expect(http.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('signs out when the refresh gets 401', async () => {
  const app = await launchWithExpiredToken(
    buildErrorResponse(401, 'invalid_token'),
  );

  await app.services.api.get('/me').catch(() => undefined);

  expect(getUser(app)).toBeNull();
});

it('stays signed in when the refresh times out', async () => {
  const app = await launchWithExpiredToken(throwTimeout);

  await expect(app.services.api.get('/me')).rejects.toMatchObject({
    code: 'timeout',
  });

  expect(getUser(app)).not.toBeNull();
});

it('stays signed in when the keychain cannot be read', async () => {
  const { adapters, services } = await launchApp();
  await services.persistor.flush();
  services.stopServices();
  jest
    .spyOn(adapters.secureStorage, 'read')
    .mockRejectedValue(new Error('locked'));
  const app = await launchApp({ user: null, adapters });

  await expect(app.services.api.get('/me')).rejects.toThrow('locked');

  expect(getUser(app)).not.toBeNull();
});

it('reconnects with a new token after the socket is refused', async () => {
  await launchWithExpiredToken(NEW_TOKENS);
  const socket = getLatestSocket();
  await socket.readHandshakeToken();

  socket.refuseConnection();
  await jest.advanceTimersByTimeAsync(1_100);

  expect([socket.active, await socket.readHandshakeToken()]).toEqual([
    true,
    'new-access',
  ]);
});

it('refetches when the socket connects', async () => {
  const queryFn = countFetches((await launchApp()).services);
  await jest.advanceTimersByTimeAsync(10);

  getLatestSocket().acceptConnection();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('refetches twice for a burst of events', async () => {
  const queryFn = countFetches((await launchApp()).services, {
    events: ['shift:updated'],
  });
  await jest.advanceTimersByTimeAsync(10);
  queryFn.mockClear();

  for (let index = 0; index < 50; index += 1) {
    getLatestSocket().deliverEvent('shift:updated', {});
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('polls when no event arrives', async () => {
  const queryFn = countFetches((await launchApp()).services);

  await jest.advanceTimersByTimeAsync(61_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

describe('with a persisted query', () => {
  async function launchAndCache() {
    const app = await launchApp();
    await app.services.queryClient.fetchQuery({
      queryKey: ['under-test'],
      queryFn: async () => 'cached',
      meta: { isPersisted: true },
    });
    await app.services.persistor.flush();
    return app;
  }

  function getCachedValue({ services }) {
    return services.queryClient.getQueryData(['under-test']);
  }

  it('restores it after a restart', async () => {
    const { adapters, services } = await launchAndCache();
    services.stopServices();

    expect(getCachedValue(await launchApp({ adapters, user: null }))).toBe(
      'cached',
    );
  });

  it('hides it from the next user', async () => {
    const app = await launchAndCache();

    await signInUser(app.services, buildUser({ id: 'driver-2' }));

    expect(getCachedValue(app)).toBeUndefined();
  });

  it('removes it from the phone at sign-out', async () => {
    const { adapters, services } = await launchAndCache();

    services.store.dispatch(sessionActions.endSession({ hasExpired: false }));
    await jest.advanceTimersByTimeAsync(10);

    expect((await adapters.storage.getAllKeys()).join()).not.toContain(
      'cache/',
    );
  });

  it('launches without it when it cannot be read', async () => {
    const { adapters, services } = await launchAndCache();
    services.stopServices();
    jest
      .spyOn(adapters.storage, 'getMany')
      .mockRejectedValue(new Error('row too big'));

    const launch = launchApp({ adapters, user: null });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getUser(await launch)).not.toBeNull();
  });
});
