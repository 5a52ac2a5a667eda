import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { CURSOR_PAGING, type AppServices, type Role } from '../../../core';
import type { PickedFile } from '../../../platform';
import type { Driver, FleetFilter } from '../fleet.interface';

const PHOTO_TIMEOUT_MS = 60_000;

type DriverFilter = FleetFilter & { role?: Role };

export const driverKeys = {
  lists: ['drivers', 'list'] as const,
  getDetail: (driverId: string) => ['drivers', 'detail', driverId] as const,
};

export function buildDriversQuery({ api }: AppServices, filter: DriverFilter) {
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: [...driverKeys.lists, filter],
    queryFn: ({ pageParam }) =>
      api.get('/drivers', { query: { ...filter, cursor: pageParam } }),
    meta: { events: ['shift:updated'] },
  });
}

export function buildDriverQuery({ api }: AppServices, driverId: string) {
  return queryOptions({
    queryKey: driverKeys.getDetail(driverId),
    queryFn: () =>
      api.get('/drivers/{user_id}', { path: { user_id: driverId } }),
    meta: { events: ['shift:updated'] },
  });
}

/** Stores the server's answer to a write and refetches the lists that show the driver. */
export function cacheDriver(
  { queryClient }: AppServices,
  driver: Driver,
): void {
  queryClient.setQueryData(driverKeys.getDetail(driver.id), driver);
  queryClient.invalidateQueries({ queryKey: driverKeys.lists });
  queryClient.invalidateQueries({ queryKey: ['shifts'] });
}

export function uploadPhoto(
  { api }: AppServices,
  driverId: string,
  photo: PickedFile,
): Promise<Driver> {
  const body = new FormData();
  photo.appendTo(body, 'file');
  return api.put('/drivers/{user_id}/photo', {
    path: { user_id: driverId },
    body,
    timeoutMs: PHOTO_TIMEOUT_MS,
  });
}
