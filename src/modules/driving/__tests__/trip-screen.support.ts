import { act, screen } from '@testing-library/react-native';

import type { FakePosition } from '../../../../dev/fakes/location.fake';
import { buildRunningShift } from '../../../../dev/testing/driving-factories';
import { getLatestSocket } from '../../../../dev/testing/fake-socket';
import { createTestAdapters } from '../../../../dev/testing/launch-app';
import {
  renderApp,
  type RenderedApp,
} from '../../../../dev/testing/render-app';
import {
  addMinutes,
  buildToday,
} from '../../../../dev/testing/shift-factories';

export const TRIP_ID = 'shift-1-trip-1';

export async function openTrip(
  shift = buildRunningShift(),
  adapters = createTestAdapters(),
): Promise<RenderedApp> {
  const app = await renderApp({
    adapters,
    handlers: { 'GET /shifts/today': buildToday(shift) },
  });
  await app.navigateWith(navigation =>
    navigation.navigate('Trip', { shiftId: shift.id, tripId: TRIP_ID }),
  );
  await screen.findByLabelText('Route map');
  // The canned shift never contains the writes, so its refetch must not replace them.
  app.http.handlers['GET /shifts/today'] = () => new Promise(() => {});
  return app;
}

export function moveBus(
  { adapters }: RenderedApp,
  ...positions: FakePosition[]
): Promise<void> {
  return act(async () => positions.forEach(adapters.location.setPosition));
}

export function deliverPrediction(): Promise<void> {
  const estimatedAt = addMinutes(Date.now(), 8);
  const stops = [
    { stopId: 'stop-2', estimatedAt, delaySec: 540, isSlow: true },
  ];
  const prediction = {
    predictedAt: new Date().toISOString(),
    stops,
    trafficDelaySec: 120,
  };
  return act(async () =>
    getLatestSocket().deliverEvent('trip:updated', {
      tripId: TRIP_ID,
      prediction,
    }),
  );
}
