import logins from '../../dev/logins.json';
import type { ApiClient, Schemas } from '../../src/core/api/api.interface';
import type { TestServer } from './server';

const MINUTE_MS = 60_000;

export const DRIVER_STAFF_ID = logins.driver.staffId;
export const DISPATCHER_STAFF_ID = logins.dispatcher.staffId;

export const STOPS = [
  { name: 'Harbour', nameAr: 'الميناء', lat: 25.2, lng: 55.27 },
  { name: 'Market', nameAr: 'السوق', lat: 25.205, lng: 55.27 },
  { name: 'Library', nameAr: 'المكتبة', lat: 25.21, lng: 55.27 },
] as const;

export interface ShiftOptions {
  login?: { staffId: string; name: string };
  fleetNo?: string;
  startsInMinutes?: number;
}

/** Creates a route of `STOPS`, a vehicle, a driver and a shift of two trips. */
export async function planShift(
  dispatcherApi: ApiClient,
  {
    login = logins.driver,
    fleetNo = '2140',
    startsInMinutes = 0,
  }: ShiftOptions = {},
): Promise<Schemas['ShiftDetailResponse']> {
  const route = await dispatcherApi.post('/routes', {
    body: {
      code: `C${fleetNo.slice(-2)}`,
      name: 'Harbour – Library',
      nameAr: 'الميناء – المكتبة',
      color: '#7C3AED',
      stops: [...STOPS],
    },
  });
  const vehicle = await dispatcherApi.post('/vehicles', {
    body: { plate: `K ${fleetNo}`, fleetNo, capacity: 60 },
  });
  const driver = await dispatcherApi.post('/drivers', {
    body: { ...login, password: logins.password },
  });
  const startMs = Date.now() + startsInMinutes * MINUTE_MS;
  return dispatcherApi.post('/shifts', {
    body: {
      driverId: driver.id,
      vehicleId: vehicle.id,
      routeId: route.id,
      plannedStart: new Date(startMs).toISOString(),
      plannedEnd: new Date(startMs + 59 * MINUTE_MS).toISOString(),
      headwayMinutes: 30,
    },
  });
}

/** Plans a shift, then starts it and its first trip as its driver. */
export async function startFirstTrip(
  server: TestServer,
  options: ShiftOptions = {},
) {
  const shift = await planShift(await server.createClient(), options);
  const trip = shift.trips[0] as Schemas['TripResponse'];
  const driverApi = await server.createClient(shift.driver.staffId);
  await driverApi.post('/shifts/{shift_id}/start', {
    path: { shift_id: shift.id },
    body: { localId: 'start-shift' },
  });
  await driverApi.post('/trips/{trip_id}/start', {
    path: { trip_id: trip.id },
    body: { localId: 'start-trip' },
  });
  return { shift, trip, driverApi };
}
