import {
  buildPosition,
  buildRunningShift,
} from '../../../../dev/testing/driving-factories';
import { buildUser, SERVER_CONFIG } from '../../../../dev/testing/factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import { HttpStub } from '../../../../dev/testing/http-stub';
import {
  createTestAdapters,
  launchApp,
  stopLaunchedApps,
  type LaunchedApp,
} from '../../../../dev/testing/launch-app';
import {
  buildShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import { sessionActions, settingsActions } from '../../../core';
import { endShift, getCurrentShift } from '../../shift';
import { endTrip } from '../../trip';
import { isBusMoving, selectGpsStatus, selectProgress } from '..';
import { driveThrough, launchWithShift } from './tracking.support';

const HOUR_MS = 3_600_000;

beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    now: Date.parse('2027-01-12T05:00:00Z'),
  });
});
afterEach(() => {
  stopLaunchedApps();
  jest.useRealTimers();
});

function getArrivals({ http }: LaunchedApp) {
  return http
    .getSyncedItems()
    .filter(item => item.kind === 'trip.arrival')
    .map(item => item.body);
}

function getLocationUpdates() {
  return getLatestSocket()
    .sentEvents.filter(event => event.name === 'location:update')
    .map(event => event.payload);
}

describe('tracking', () => {
  it('does not run before the shift starts', async () => {
    const { adapters } = await launchWithShift(buildShift());

    expect(adapters.location.isTracking()).toBe(false);
  });

  it('does not run without the location permission', async () => {
    const adapters = createTestAdapters();
    adapters.state.permissions.location = 'denied';

    await launchWithShift(buildRunningShift(), { adapters });

    expect(adapters.location.isTracking()).toBe(false);
  });

  it('stops a native service left running when no shift is active', async () => {
    const adapters = createTestAdapters();
    await adapters.location.startTracking({ title: '', text: '' });

    await launchWithShift(buildShift(), { adapters });

    expect(adapters.location.isTracking()).toBe(false);
  });

  it('continues through a 15-minute layover, reporting for the next trip', async () => {
    const app = await launchWithShift();
    getLatestSocket().acceptConnection();
    await endTrip(app.services, getCurrentShift(app.services)!.trips[0]!);
    app.http.isReachable = false;

    await driveThrough(app, [buildPosition(1100)], 15 * 60_000);

    expect(getLocationUpdates().at(-1)).toMatchObject({
      tripId: 'shift-1-trip-2',
      routeDistanceM: undefined,
      recordedAt: expect.stringMatching(/T05:1[45]/),
    });
  });

  it('stops at End shift', async () => {
    const { adapters, services } = await launchWithShift();
    expect(adapters.location.isTracking()).toBe(true);

    await endShift(services, 'shift-1');

    expect(adapters.location.isTracking()).toBe(false);
  });

  it('stops at sign-out', async () => {
    const { adapters, services } = await launchWithShift();

    services.store.dispatch(sessionActions.endSession({ hasExpired: false }));

    expect(adapters.location.isTracking()).toBe(false);
  });

  it('resumes from the stored progress after an offline restart', async () => {
    const app = await launchWithShift();
    await driveThrough(app, [buildPosition(554), buildPosition(820), null]);
    stopLaunchedApps();
    app.http.isReachable = false;

    const { services } = await launchApp({
      user: null,
      adapters: app.adapters,
      http: app.http,
    });
    await jest.advanceTimersByTimeAsync(100);

    expect(app.adapters.location.isTracking()).toBe(true);
    expect(selectProgress(services.store.getState()).distanceM).toBe(800);
  });

  it('loses GPS after 30 s without a fix', async () => {
    const app = await launchWithShift();
    await driveThrough(app, [buildPosition(100)]);

    await driveThrough(app, [null], 30_000);

    expect(selectGpsStatus(app.services.store.getState())).toBe('lost');
  });

  it.each([
    [2.2, false],
    [2.3, true],
  ])(
    'at %d m/s, reports the bus as moving: %s',
    async (speedMps, isExpected) => {
      const app = await launchWithShift();

      await driveThrough(app, [buildPosition(100, { speedMps })]);

      expect(isBusMoving(app.services)).toBe(isExpected);
    },
  );
});

describe('arrivals', () => {
  it('queues one arrival while the bus stands at a stop', async () => {
    const app = await launchWithShift();

    await driveThrough(app, [buildPosition(530)], 10_000);

    expect(getArrivals(app)).toEqual([
      expect.objectContaining({ stopId: 'stop-2' }),
    ]);
  });

  it('records none before the trip starts', async () => {
    const app = await launchWithShift(buildShift({ status: 'active' }));

    await driveThrough(app, [buildPosition(0)]);

    expect(getArrivals(app)).toEqual([]);
  });

  it("uses the server's time when the phone's clock is 3 hours off", async () => {
    const http = new HttpStub({
      'GET /config': SERVER_CONFIG,
      'GET /shifts/today': buildToday(buildRunningShift()),
    });
    http.clockOffsetMs = 3 * HOUR_MS;
    const app = await launchWithShift(undefined, { http });

    await driveThrough(app, [buildPosition(554)]);

    expect(getArrivals(app)[0]?.recordedAt).toMatch(/^2027-01-12T08:00/);
  });

  it('keeps detecting after the clock offset is corrected backward', async () => {
    const app = await launchWithShift();
    app.http.clockOffsetMs = 3 * HOUR_MS;
    await app.services.api.get('/config');
    await driveThrough(app, [buildPosition(450)]);
    app.http.clockOffsetMs = 0;
    await app.services.api.get('/config');

    await driveThrough(app, [buildPosition(554)]);

    expect(getArrivals(app)).toHaveLength(1);
  });

  it('retries an arrival that the phone could not store', async () => {
    const app = await launchWithShift();
    jest
      .spyOn(app.services.queue, 'enqueueWrite')
      .mockRejectedValueOnce(new Error('Disk full'));

    await driveThrough(app, [buildPosition(554)]);

    expect(getArrivals(app)).toEqual([
      expect.objectContaining({ stopId: 'stop-2' }),
    ]);
  });
});

describe('location:update', () => {
  it('is sent every 10 s with the distance along the route', async () => {
    const app = await launchWithShift();
    getLatestSocket().acceptConnection();

    await driveThrough(app, [buildPosition(200)], 25_000);

    const expectedUpdate = expect.objectContaining({
      tripId: 'shift-1-trip-1',
      routeDistanceM: expect.closeTo(200, 0),
    });
    expect(getLocationUpdates()).toEqual([
      expectedUpdate,
      expectedUpdate,
      expectedUpdate,
    ]);
  });
});

describe('speech', () => {
  const getTexts = ({ adapters }: LaunchedApp) =>
    adapters.state.utterances.map(({ text }) => text);

  it('speaks each turn and the next stop with its instruction, once', async () => {
    const app = await launchWithShift();

    await driveThrough(
      app,
      [100, 180, 270, 340, 400].map(distanceM => buildPosition(distanceM)),
    );

    expect(getTexts(app)).toEqual([
      'In 200 meters. Turn right onto Dock St.',
      'Turn right onto Dock St. Then: Turn left.',
      'Turn left',
      'Next stop: Market.',
      'Use bay 3.',
    ]);
  });

  it('speaks Arabic, and an English instruction in English', async () => {
    const app = await launchWithShift(undefined, {
      user: buildUser({ locale: 'ar' }),
    });

    await driveThrough(app, [buildPosition(400)]);

    expect(app.adapters.state.utterances).toEqual([
      { text: expect.stringContaining('المحطة التالية'), language: 'ar' },
      { text: 'Use bay 3.', language: 'en' },
    ]);
  });

  it('tells an early bus to hold', async () => {
    const app = await launchWithShift(
      buildRunningShift({ plannedStart: new Date().toISOString() }),
    );

    await driveThrough(app, [buildPosition(554)]);

    expect(getTexts(app)).toContain(
      'You are early. Hold at this stop until 09:05.',
    );
  });

  it('is silent when muted', async () => {
    const app = await launchWithShift();
    app.services.store.dispatch(settingsActions.setVoiceEnabled(false));

    await driveThrough(app, [buildPosition(100)]);

    expect(getTexts(app)).toEqual([]);
  });
});
