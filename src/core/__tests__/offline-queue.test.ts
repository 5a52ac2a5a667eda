import { buildUser } from '../../../dev/testing/factories';
import {
  buildErrorResponse,
  StubResponse,
  throwTimeout,
} from '../../../dev/testing/http-stub';
import {
  launchApp,
  signInUser,
  waitForState,
  type LaunchedApp,
} from '../../../dev/testing/launch-app';
import {
  observeQuery,
  selectEnteredWaitingCount,
  selectUnsentItems,
  sessionActions,
} from '..';

function enqueueFare({ services }: LaunchedApp, localId?: string) {
  return services.queue.enqueueWrite({
    kind: 'fare.create',
    body: { tripId: 'trip-1', method: 'cash', amount: '3.00', localId },
  });
}

function mergeCount({ services }: LaunchedApp) {
  return services.queue.mergeWrite<'trip.count'>('stop-1', unsentItem => ({
    kind: 'trip.count',
    targetId: 'trip-1',
    body: {
      stopId: 'stop-1',
      boarded: (unsentItem?.body.boarded ?? 0) + 1,
      alighted: 0,
    },
  }));
}

function getUnsentItems({ services }: LaunchedApp) {
  return selectUnsentItems(services.store.getState());
}

async function launchOfflineApp() {
  const app = await launchApp();
  app.http.isReachable = false;
  await app.services.api.get('/health').catch(() => undefined);
  return app;
}

async function restartApp({ services, adapters, http }: LaunchedApp) {
  await services.persistor.flush();
  services.stopServices();
  return launchApp({ user: null, adapters, http });
}

async function reconnectApp(app: LaunchedApp) {
  app.http.isReachable = true;
  await app.services.queue.flushQueue();
}

afterEach(() => jest.useRealTimers());

it('sends items in order after a restart', async () => {
  const app = await launchOfflineApp();
  await Promise.all(['c', 'a', 'b'].map(localId => enqueueFare(app, localId)));

  await reconnectApp(await restartApp(app));

  const sentIds = app.http.getSyncedItems().map(item => item.body.localId);
  expect(sentIds).toEqual(['c', 'a', 'b']);
});

it('stores one item for a repeated localId', async () => {
  const app = await launchOfflineApp();

  await Promise.all([enqueueFare(app, 'a'), enqueueFare(app, 'a')]);

  expect(getUnsentItems(app)).toHaveLength(1);
});

it.each([
  ['a timeout', throwTimeout],
  ['status 408', buildErrorResponse(408, 'request_timeout')],
  ['status 429', buildErrorResponse(429, 'rate_limited')],
  ['status 503', buildErrorResponse(503, 'database_unavailable')],
  ['a captive portal', new StubResponse(200, '<html></html>', {})],
])('keeps the item waiting after %s', async (_, handler) => {
  const app = await launchApp({ handlers: { 'POST /sync': handler } });

  await enqueueFare(app);
  await app.services.queue.flushQueue();

  expect(getUnsentItems(app)).toMatchObject([{ status: 'waiting' }]);
});

it('lists a refused item with its reason and syncs the others', async () => {
  const app = await launchOfflineApp();
  const error = { code: 'trip_ended', message: '' };
  app.http.handlers['POST /sync'] = ({ body }) => ({
    results: body.items.map((_, index) =>
      index === 2 ? { status: 409, error } : { status: 200 },
    ),
  });
  for (let index = 0; index < 40; index += 1) {
    await enqueueFare(app, `fare-${index}`);
  }

  await reconnectApp(app);

  expect(getUnsentItems(app)).toMatchObject([
    { status: 'refused', error, body: { localId: 'fare-2' } },
  ]);
});

it('lists the items of a request that is refused as a whole', async () => {
  const app = await launchApp({
    handlers: { 'POST /sync': buildErrorResponse(403, 'access_denied') },
  });

  await enqueueFare(app);
  await app.services.queue.flushQueue();

  expect(getUnsentItems(app)).toMatchObject([
    { status: 'refused', error: { code: 'access_denied' } },
  ]);
});

it('syncs while the network status says offline', async () => {
  const app = await launchApp();
  app.adapters.setConnected(false);

  await enqueueFare(app);
  await app.services.queue.flushQueue();

  expect(getUnsentItems(app)).toEqual([]);
});

it('retries on a backoff timer with no other signal', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const app = await launchOfflineApp();
  await enqueueFare(app);
  await app.services.queue.flushQueue();
  app.http.isReachable = true;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getUnsentItems(app)).toEqual([]);
});

it('rejects and queues nothing when the disk write fails', async () => {
  const app = await launchOfflineApp();
  jest.spyOn(app.adapters.storage, 'setItem').mockImplementation(async key => {
    if (key.startsWith('queue/')) {
      throw new Error('disk full');
    }
  });

  await expect(enqueueFare(app)).rejects.toThrow('disk full');

  expect(getUnsentItems(app)).toEqual([]);
});

it.each([
  ['fails', () => Promise.reject(new Error('read failed'))],
  [
    'takes 6 s',
    read => new Promise(resolve => setTimeout(() => resolve(read()), 6_000)),
  ],
])(
  'keeps the session and its items when a read %s at launch',
  async (_, readBadly) => {
    jest.useFakeTimers({ advanceTimers: true });
    const app = await launchOfflineApp();
    await enqueueFare(app);
    const { storage } = app.adapters;
    for (const name of ['getItem', 'getMany']) {
      const read = storage[name];
      jest
        .spyOn(storage, name)
        .mockImplementationOnce(keys => readBadly(() => read(keys)));
    }

    const restart = restartApp(app);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getUnsentItems(await restart)).toHaveLength(1);
  },
);

it('loses none of 10,000 items in a restart', async () => {
  const app = await launchOfflineApp();
  const item = await enqueueFare(app, 'fare-0');
  for (let index = 1; index < 10_000; index += 1) {
    const body = { ...item.body, localId: `fare-${index}` };
    await app.adapters.storage.setItem(
      `queue/v1/driver-1/${body.localId}`,
      JSON.stringify({ ...item, body, sequence: index + 1 }),
    );
  }

  await reconnectApp(await restartApp(app));

  expect(
    new Set(app.http.getSyncedItems().map(({ body }) => body.localId)).size,
  ).toBe(10_000);
});

describe("with another driver's items on the phone", () => {
  async function switchDriver() {
    const app = await launchOfflineApp();
    await enqueueFare(app, 'first-driver-fare');
    app.services.store.dispatch(
      sessionActions.endSession({ hasExpired: false }),
    );
    await signInUser(app.services, buildUser({ id: 'driver-2' }));
    await enqueueFare(app, 'second-driver-fare');
    await reconnectApp(app);
    return app;
  }

  it("sends only the signed-in driver's items", async () => {
    const { http } = await switchDriver();

    expect(http.getSyncedItems()).toMatchObject([
      { body: { localId: 'second-driver-fare' } },
    ]);
  });

  it('sends the others when their driver signs in again', async () => {
    const { http, services } = await switchDriver();

    await signInUser(services, buildUser());
    await services.queue.flushQueue();

    expect(http.getRequests('POST /sync').at(-1)).toMatchObject({
      authorization: 'Bearer access-driver-1',
      body: { items: [{ body: { localId: 'first-driver-fare' } }] },
    });
  });
});

it('merges offline taps at one stop into one item', async () => {
  const app = await launchOfflineApp();

  await Promise.all([mergeCount(app), mergeCount(app), mergeCount(app)]);

  expect(getUnsentItems(app)).toMatchObject([{ body: { boarded: 3 } }]);
});

it('never edits an item that a request has carried', async () => {
  const app = await launchApp({ handlers: { 'POST /sync': throwTimeout } });
  const sentItem = await mergeCount(app);
  await app.services.queue.flushQueue();

  await mergeCount(app);

  expect(getUnsentItems(app).map(item => item.body)).toEqual([
    sentItem.body,
    expect.anything(),
  ]);
});

it('counts only what the driver entered for the banner', async () => {
  const app = await launchOfflineApp();

  await app.services.queue.enqueueWrite({
    kind: 'trip.start',
    targetId: 'trip-1',
    body: {},
  });
  await enqueueFare(app);

  expect(selectEnteredWaitingCount(app.services.store.getState())).toBe(1);
});

it('keeps a synced item until its query has been refetched', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const app = await launchApp({ handlers: { 'GET /me': throwTimeout } });
  const { api, queryClient, store } = app.services;
  const stopObserving = observeQuery(queryClient, {
    queryKey: ['fares-under-test'],
    queryFn: () => api.get('/me'),
    meta: { writeKinds: ['fare.create'] },
  });
  await enqueueFare(app);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(store.getState().queue.items).toMatchObject([{ status: 'synced' }]);

  app.http.handlers['GET /me'] = buildUser();
  await jest.advanceTimersByTimeAsync(30_000);

  await waitForState(app.services, state => state.queue.items.length === 0);
  stopObserving();
});

it("stamps an item with the server's time when the phone is 3 hours off", async () => {
  const app = await launchApp();
  app.http.clockOffsetMs = 3 * 3_600_000;
  await app.services.api.get('/health');

  const item = await enqueueFare(app);

  const offsetHours =
    (Date.parse(item.body.recordedAt) - Date.now()) / 3_600_000;
  expect(offsetHours).toBeCloseTo(3);
});
