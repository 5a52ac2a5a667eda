import type { Schemas } from '../../src/core';
import type { FakePosition } from '../fakes/location.fake';
import { addMinutes, buildActiveShift, ROUTE_VERSION } from './shift-factories';

const METERS_PER_DEGREE_LAT = 110_780;

/** `ROUTE_VERSION` with a turn between stops 1 and 2, a close second turn, and an instruction at stop 2. */
export const GUIDED_ROUTE_VERSION: Schemas['RouteVersionResponse'] = {
  ...ROUTE_VERSION,
  maneuvers: [
    {
      type: 'right',
      distanceM: 300,
      lat: 0,
      lng: 0,
      turnAngle: 90,
      streetName: 'Dock St',
      streetNameAr: 'شارع الرصيف',
      exitNumber: null,
    },
    {
      type: 'left',
      distanceM: 360,
      lat: 0,
      lng: 0,
      turnAngle: -90,
      streetName: null,
      streetNameAr: null,
      exitNumber: null,
    },
  ],
  stops: ROUTE_VERSION.stops.map(stop =>
    stop.seq === 2 ? { ...stop, instruction: 'Use bay 3.' } : stop,
  ),
};

/** A position `distanceM` along `ROUTE_VERSION`. Its stops are at 0, 554 and 1,108 m. */
export function buildPosition(
  distanceM: number,
  overrides: Partial<FakePosition> = {},
): FakePosition {
  return {
    lat: 25.2 + distanceM / METERS_PER_DEGREE_LAT,
    lng: 55.27,
    ...overrides,
  };
}

type Shift = Schemas['ShiftDetailResponse'];

/** A shift whose first trip has been running on `GUIDED_ROUTE_VERSION` for 6 minutes. */
export function buildRunningShift(overrides: Partial<Shift> = {}): Shift {
  return buildActiveShift({
    plannedStart: addMinutes(Date.now(), -6),
    routeVersions: [GUIDED_ROUTE_VERSION],
    ...overrides,
  });
}
