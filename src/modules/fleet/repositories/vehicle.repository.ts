import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices, type Schemas } from '../../../core';
import type { FleetFilter, Vehicle } from '../fleet.interface';

const vehicleKeys = {
  lists: ['vehicles', 'list'] as const,
  getDetail: (vehicleId?: string) => ['vehicles', 'detail', vehicleId] as const,
};

export function buildVehiclesQuery({ api }: AppServices, filter: FleetFilter) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...vehicleKeys.lists, filter],
    queryFn: ({ pageParam }) =>
      api.get('/vehicles', { query: { ...filter, cursor: pageParam } }),
    meta: { events: filter.freeFrom ? ['shift:updated'] : [] },
  });
}

export function buildVehicleQuery({ api }: AppServices, vehicleId?: string) {
  return queryOptions({
    queryKey: vehicleKeys.getDetail(vehicleId),
    queryFn: vehicleId
      ? () =>
          api.get('/vehicles/{vehicle_id}', { path: { vehicle_id: vehicleId } })
      : skipToken,
  });
}

function cacheVehicle({ queryClient }: AppServices, vehicle: Vehicle): Vehicle {
  queryClient.setQueryData(vehicleKeys.getDetail(vehicle.id), vehicle);
  queryClient.invalidateQueries({ queryKey: vehicleKeys.lists });
  return vehicle;
}

export async function createVehicle(
  services: AppServices,
  body: Schemas['VehicleCreate'],
): Promise<Vehicle> {
  return cacheVehicle(services, await services.api.post('/vehicles', { body }));
}

export async function updateVehicle(
  services: AppServices,
  vehicleId: string,
  body: Schemas['VehicleUpdate'],
): Promise<Vehicle> {
  const path = { vehicle_id: vehicleId };
  return cacheVehicle(
    services,
    await services.api.patch('/vehicles/{vehicle_id}', { path, body }),
  );
}
