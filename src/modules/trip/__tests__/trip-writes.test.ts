import { waitFor } from '@testing-library/react-native';

import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import {
  launchApp,
  type LaunchedApp,
} from '../../../../dev/testing/launch-app';
import {
  buildActiveShift,
  buildToday,
} from '../../../../dev/testing/shift-factories';
import {
  runtimeActions,
  selectUnsentItems,
  type AppServices,
} from '../../../core';
import { shiftKeys, type Trip } from '../../shift';
import {
  adjustCount,
  findCachedTrip,
  recordArrival,
  startTrip,
} from '../services/trip-writes.service';

const tripId = 'shift-1-trip-1';

async function launchOnTrip(): Promise<LaunchedApp> {
  const app = await launchApp({
    handlers: { 'GET /shifts/today': buildToday(buildActiveShift()) },
  });
  await waitFor(() =>
    expect(findCachedTrip(app.services, tripId)).toBeDefined(),
  );
  return app;
}

async function launchOffline(): Promise<AppServices> {
  const { services, http } = await launchOnTrip();
  http.isReachable = false;
  services.store.dispatch(runtimeActions.setOnline(false));
  return services;
}

const tapBoarding = (services: AppServices, delta = 1, stopId = 'stop-1') =>
  adjustCount(services, { tripId, stopId, field: 'boarded', delta });

const getUnsentBodies = (services: AppServices) =>
  selectUnsentItems(services.store.getState()).map(item => item.body);

it('merges rapid offline taps into one item per stop', async () => {
  const services = await launchOffline();

  await Promise.all([
    ...[1, 1, 1, -1].map(delta => tapBoarding(services, delta)),
    tapBoarding(services, 1, 'stop-2'),
  ]);

  expect(getUnsentBodies(services)).toMatchObject([
    { stopId: 'stop-1', boarded: 2 },
    { stopId: 'stop-2', boarded: 1 },
  ]);
});

it('replaces a sent count instead of editing it', async () => {
  const { services, http } = await launchOnTrip();

  for (const delta of [1, 1]) {
    await tapBoarding(services, delta);
    await services.queue.flushQueue();
  }

  const [first, second] = http.getSyncedItems().map(item => item.body);
  expect(second).toMatchObject({ boarded: 2, replacesLocalId: first?.localId });
  expect(second?.localId).not.toBe(first?.localId);
});

it('loses no tap while earlier taps are being sent', async () => {
  const { services } = await launchOnTrip();

  for (let tapCount = 0; tapCount < 20; tapCount += 1) {
    await tapBoarding(services);
  }

  expect(findCachedTrip(services, tripId)?.load).toBe(20);
});

it('never counts below zero', async () => {
  const services = await launchOffline();

  await tapBoarding(services, -1);

  expect(getUnsentBodies(services)).toMatchObject([{ boarded: 0 }]);
});

it('queues only the first arrival at a stop', async () => {
  const services = await launchOffline();
  const recordedAt = '2027-01-12T05:00:00.000Z';

  await recordArrival(services, { tripId, stopId: 'stop-2', recordedAt });
  await recordArrival(services, { tripId, stopId: 'stop-2' });

  expect(getUnsentBodies(services)).toMatchObject([{ recordedAt }]);
});

it('starts a trip on the cached version of its route', async () => {
  const services = await launchOffline();

  await startTrip(services, findCachedTrip(services, 'shift-1-trip-2') as Trip);

  expect(getUnsentBodies(services)).toMatchObject([
    { routeVersionId: 'version-1' },
  ]);
});

it.each([
  ['running', 0],
  ['completed', 1],
])(
  'answers an event with status=%s for the running trip with %i refetches',
  async (status, expectedCount) => {
    const { queryClient } = (await launchOnTrip()).services;

    getLatestSocket().deliverEvent('trip:updated', {
      tripId,
      status,
      delaySec: 0,
    });

    expect(queryClient.isFetching({ queryKey: shiftKeys.today })).toBe(
      expectedCount,
    );
  },
);
