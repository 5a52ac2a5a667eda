import type { Schemas } from '../../src/core';

export const BOARD_ROUTE: Schemas['BoardRoute'] = {
  id: 'route-1',
  code: 'C09',
  name: 'Harbour – Library',
  nameAr: 'الميناء – المكتبة',
  color: '#7C3AED',
  lengthM: 6000,
  runTimeSec: 1200,
  destinationName: 'Library',
  destinationNameAr: 'المكتبة',
};

export function getTimeAgo(ageSec: number): string {
  return new Date(Date.now() - ageSec * 1000).toISOString();
}

/** A bus that is on time, on a running trip, and was seen 10 s ago. */
export function buildBoardVehicle(
  fleetNo: number,
  overrides: Partial<Schemas['BoardVehicle']> = {},
): Schemas['BoardVehicle'] {
  return {
    shiftId: `shift-${fleetNo}`,
    shiftStatus: 'active',
    startedAt: getTimeAgo(3600),
    driverName: 'Rashid Ali',
    staffId: 'D-1',
    fleetNo: String(fleetNo),
    plate: 'K 1',
    capacity: 60,
    routeId: BOARD_ROUTE.id,
    tripId: `trip-${fleetNo}`,
    tripStatus: 'running',
    tripPlannedStart: getTimeAgo(600),
    delaySec: 0,
    load: 10,
    lat: 25.2,
    lng: 55.27,
    recordedAt: getTimeAgo(10),
    routeDistanceM: 1000,
    reportId: null,
    reportCategory: null,
    reportedAt: null,
    ...overrides,
  };
}

export function buildBoardPosition(
  fleetNo: number,
  overrides: Partial<Schemas['BoardPosition']> = {},
): Schemas['BoardPosition'] {
  return {
    shiftId: `shift-${fleetNo}`,
    tripId: `trip-${fleetNo}`,
    lat: 25.2001,
    lng: 55.27,
    recordedAt: getTimeAgo(0),
    routeDistanceM: 1011,
    delaySec: 0,
    ...overrides,
  };
}

export function buildBoardSnapshot(
  vehicles: Schemas['BoardVehicle'][],
  overrides: Partial<Schemas['BoardSnapshot']> = {},
): Schemas['BoardSnapshot'] {
  return {
    vehicles,
    routes: [BOARD_ROUTE],
    flaggedShiftCount: 0,
    setup: {
      hasRoute: true,
      hasVehicle: true,
      hasDriver: true,
      hasShift: true,
    },
    ...overrides,
  };
}
