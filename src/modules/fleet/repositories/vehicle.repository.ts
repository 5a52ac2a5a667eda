import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices } from '../../../core';
import type { FleetFilter, Vehicle } from '../fleet.interface';

const vehicleKeys = {
  lists: ['vehicles', 'list'] as const,
  getDetail: (vehicleId: string) => ['vehicles', 'detail', vehicleId] as const,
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

export function buildVehicleQuery({ api }: AppServices, vehicleId: string) {
  return queryOptions({
    queryKey: vehicleKeys.getDetail(vehicleId),
    queryFn: () =>
      api.get('/vehicles/{vehicle_id}', { path: { vehicle_id: vehicleId } }),
  });
}

/** Stores the server's answer to a write and refetches the lists that show the vehicle. */
export function cacheVehicle(
  { queryClient }: AppServices,
  vehicle: Vehicle,
): void {
  queryClient.setQueryData(vehicleKeys.getDetail(vehicle.id), vehicle);
  queryClient.invalidateQueries({ queryKey: vehicleKeys.lists });
  queryClient.invalidateQueries({ queryKey: ['shifts'] });
}
