import type { Schemas } from '../../src/core';
import { buildUser } from './factories';

type Shift = Schemas['ShiftDetailResponse'];
type Trip = Schemas['TripResponse'];

const MINUTE_MS = 60_000;
const STOP_INTERVAL_MINUTES = 5;
const HEADWAY_MINUTES = 30;

const ROUTE: Schemas['RouteLabel'] = {
  id: 'route-1',
  code: 'C09',
  name: 'Harbour – Library',
  nameAr: 'الميناء – المكتبة',
  color: '#7C3AED',
};

/** Three stops, 554 m and 5 minutes apart, on a line due north. */
export const ROUTE_VERSION: Schemas['RouteVersionResponse'] = {
  id: 'version-1',
  route: ROUTE,
  polyline: '_{xxCo|ipIg^?g^?',
  isLineApproximate: false,
  lengthM: 1107.8,
  runTimeSec: 2 * STOP_INTERVAL_MINUTES * 60,
  maneuvers: [],
  stops: ['Harbour', 'Market', 'Library'].map((name, index) => ({
    id: `stop-${index + 1}`,
    routeId: ROUTE.id,
    seq: index + 1,
    name,
    nameAr: null,
    lat: 25.2 + index * 0.005,
    lng: 55.27,
    instruction: null,
    dwellSec: 20,
    distanceM: index * 553.9,
    plannedOffsetSec: index * STOP_INTERVAL_MINUTES * 60,
  })),
};

export function addMinutes(time: string | number, minutes: number): string {
  return new Date(new Date(time).getTime() + minutes * MINUTE_MS).toISOString();
}

function buildTrip(shiftId: string, shiftStart: string, seq: number): Trip {
  const id = `${shiftId}-trip-${seq}`;
  const plannedStart = addMinutes(shiftStart, (seq - 1) * HEADWAY_MINUTES);
  return {
    id,
    shiftId,
    routeId: ROUTE.id,
    routeVersionId: ROUTE_VERSION.id,
    externalTripId: null,
    seq,
    plannedStart,
    plannedEnd: addMinutes(plannedStart, ROUTE_VERSION.runTimeSec / 60),
    actualStart: null,
    actualEnd: null,
    delaySec: 0,
    status: 'scheduled',
    load: 0,
    counts: [],
    stopEvents: ROUTE_VERSION.stops.map(stop => ({
      id: `${id}-event-${stop.seq}`,
      stopId: stop.id,
      seq: stop.seq,
      plannedAt: addMinutes(plannedStart, stop.plannedOffsetSec / 60),
      arrivedAt: null,
    })),
  };
}

/** An assigned one-hour shift from now. Its trips are `shift-1-trip-1` and `shift-1-trip-2`. */
export function buildShift(overrides: Partial<Shift> = {}): Shift {
  const { id = 'shift-1', plannedStart = new Date().toISOString() } = overrides;
  const driver = buildUser();
  return {
    id,
    driverId: driver.id,
    driver,
    vehicleId: 'vehicle-1',
    vehicle: {
      id: 'vehicle-1',
      plate: 'K 48213',
      fleetNo: '2140',
      capacity: 60,
      active: true,
    },
    routeId: ROUTE.id,
    route: ROUTE,
    plannedStart,
    plannedEnd: addMinutes(plannedStart, 2 * HEADWAY_MINUTES),
    headwayMinutes: HEADWAY_MINUTES,
    actualStart: null,
    actualEnd: null,
    status: 'assigned',
    endSource: null,
    isFlagged: false,
    trips: [1, 2].map(seq => buildTrip(id, plannedStart, seq)),
    routeVersions: [ROUTE_VERSION],
    ...overrides,
  };
}

/** A shift whose first trip is running. `tripOverrides` apply to that trip. */
export function buildActiveShift(
  overrides: Partial<Shift> = {},
  tripOverrides: Partial<Trip> = {},
): Shift {
  const shift = buildShift(overrides);
  const actualStart = shift.plannedStart;
  const trips = shift.trips.map(
    (trip): Trip =>
      trip.seq === 1
        ? { ...trip, status: 'running', actualStart, ...tripOverrides }
        : trip,
  );
  return { ...shift, status: 'active', actualStart, trips, ...overrides };
}

/** The body of `GET /shifts/today`. */
export function buildToday(
  shift: Shift | null,
  upcomingShifts: Shift[] = [],
): Schemas['TodayResponse'] {
  return {
    shift,
    upcomingShifts: upcomingShifts.map(upcomingShift => ({
      ...upcomingShift,
      tripCount: upcomingShift.trips.length,
    })),
    closedShift: null,
  };
}
