import {
  buildTripRoute,
  getCoordinateAt,
  getHeadingAt,
  type TripRoute,
} from '../../../src/modules/guidance';
import { getCurrentShift } from '../../../src/modules/shift';
import { findOpenTrip } from '../../../src/modules/trip';
import type { Unsubscribe } from '../../../src/platform';
import type { Preview } from '../preview.interface';

const TICK_MS = 1_000;
const SPEED_MPS = { normal: 10, fast: 35 };
const DWELL_SEC = { normal: 12, fast: 2 };
/** About 150 m, diagonally, so that it leaves both a north-south and an east-west street. */
const OFF_ROUTE_DEGREES = 0.001;

export interface SimulatorOptions {
  isDriving: boolean;
  isFast: boolean;
  isOffRoute: boolean;
  isGpsLost: boolean;
}

/** Moves the fake phone along the open trip of the active shift. It waits at the start until the trip runs. */
export function startSimulator(
  { adapters, services }: Preview,
  getOptions: () => SimulatorOptions,
): Unsubscribe {
  let tripId: string | undefined;
  let distanceM = 0;
  let remainingDwellSec = 0;

  /** Returns the speed of this step. */
  function advanceBus(
    { stops }: TripRoute,
    pace: keyof typeof SPEED_MPS,
  ): number {
    const nextStop = stops.find(stop => stop.distanceM > distanceM);
    if (remainingDwellSec > 0 || nextStop === undefined) {
      remainingDwellSec = Math.max(0, remainingDwellSec - 1);
      return 0;
    }
    distanceM = Math.min(distanceM + SPEED_MPS[pace], nextStop.distanceM);
    remainingDwellSec = distanceM === nextStop.distanceM ? DWELL_SEC[pace] : 0;
    return SPEED_MPS[pace];
  }

  function updatePosition(): void {
    const { isDriving, isFast, isOffRoute, isGpsLost } = getOptions();
    const shift = getCurrentShift(services);
    const trip = shift?.status === 'active' ? findOpenTrip(shift) : undefined;
    const version = shift?.routeVersions.find(
      ({ id }) => id === trip?.routeVersionId,
    );
    if (trip === undefined || version === undefined) {
      return;
    }
    if (trip.id !== tripId) {
      const { tripProgress } = services.store.getState();
      tripId = trip.id;
      distanceM = tripProgress.tripId === tripId ? tripProgress.distanceM : 0;
    }
    const route = buildTripRoute(version, trip);
    const { line } = route.geometry;
    const speedMps =
      isDriving && trip.status === 'running'
        ? advanceBus(route, isFast ? 'fast' : 'normal')
        : 0;
    const { lat, lng } = getCoordinateAt(line, distanceM);
    const offset = isOffRoute ? OFF_ROUTE_DEGREES : 0;
    adapters.location.setPosition(
      isGpsLost
        ? null
        : {
            lat: lat + offset,
            lng: lng + offset,
            heading: getHeadingAt(line, distanceM),
            speedMps,
          },
    );
  }

  const timer = setInterval(updatePosition, TICK_MS);
  return () => clearInterval(timer);
}
